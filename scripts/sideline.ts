import type { Action } from '@/game/entry/actions';
import type { Opening } from '@/game/entry/open';
import type { Outcome } from '@/game/entry/outcome';
import type { EntryPick } from '@/game/entry/pick';
import type { Plan } from '@/game/entry/plan';
import { replay, type Match } from '@/game/replay';
import { blankSetup, type Setup } from '@/game/setup';
import { FIFTEENS, quickAdd } from '@/game/squads';
import { bySide, type Game, type Role, type Side } from '@/game/types';
import { cancelEntry, confirmEntry, openEntry, pickEntry } from '@/store/entry-actions';
import { createGame } from '@/store/library-actions';
import { latestPlan, selectLiveGame } from '@/store/selectors';
import { memoryStorage, type MemoryStorage } from '@/store/storage/memory';
import { createAppStore, type AppStore, type Notice } from '@/store/store';
import { tick } from '@/store/tick';

export type Picks = Partial<Record<Role, number | null>>;

/** The app's store with a clock that is moved by hand, driven by the actions that the screens use. */
export class Sideline {
  readonly store: AppStore;
  readonly notices: Notice[] = [];
  uptime = 0;

  constructor(
    readonly storage: MemoryStorage = memoryStorage(),
    public now = Date.UTC(2027, 0, 9, 12),
  ) {
    let games = storage.data.size;
    this.store = createAppStore({
      storage,
      now: () => this.now,
      uptime: () => this.uptime,
      newId: () => `g${++games}`,
      notify: (notice) => this.notices.push(notice),
    });
  }

  /** Starts a game: Harbour against Valley with squads of 23, unless told otherwise. */
  newGame(setup: Partial<Setup> = {}): this {
    const usual = {
      teams: { home: 'Harbour', away: 'Valley' },
      squads: bySide(() => quickAdd([], FIFTEENS)),
    };
    this.store.dispatch(createGame({ ...blankSetup(this.now), ...usual, ...setup }));
    return this;
  }

  get game(): Game {
    const game = selectLiveGame(this.store.getState());
    if (!game) throw new Error('No game is in progress');
    return game;
  }

  get match(): Match {
    return replay(this.game);
  }

  /** What the open entry sheet shows. */
  get plan(): Plan {
    const { sheet } = this.store.getState().live;
    if (sheet?.kind !== 'entry') throw new Error('The entry sheet is not open');
    return latestPlan(this.game, sheet.draft);
  }

  wait(seconds: number): void {
    this.now += seconds * 1000;
    this.uptime += seconds * 1000;
    this.store.dispatch(tick());
  }

  open(opening: Opening, ...picks: EntryPick[]): Plan {
    this.store.dispatch(openEntry(opening));
    return this.pick(...picks);
  }

  pick(...picks: EntryPick[]): Plan {
    for (const pick of picks) this.store.dispatch(pickEntry(pick));
    return this.plan;
  }

  /** Taps Confirm, and closes the sheet if that was refused. */
  confirm(): Outcome {
    const { outcome } = this.plan;
    this.store.dispatch(outcome.status === 'ready' ? confirmEntry() : cancelEntry());
    return outcome;
  }

  /** Fills in the sheet with an action and its players, and confirms it. */
  enter(opening: Opening, team: Side, action: Action, picks: Picks = {}): Outcome {
    const shirts = Object.entries(picks).map(([role, shirt]) => ({ team, role: role as Role, shirt }));
    this.open(opening, { action }, { team }, ...shirts);
    return this.confirm();
  }
}
