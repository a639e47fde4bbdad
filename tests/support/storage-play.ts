import type { Action } from '@/game/entry/actions';
import type { Setup } from '@/game/setup';
import { FIFTEENS, quickAdd } from '@/game/squads';
import { bySide, type Game, type Side } from '@/game/types';
import { setWhistle, startOrPause } from '@/store/game-actions';
import { launch, openGame, saveGame } from '@/store/library-actions';
import { memoryStorage } from '@/store/storage/memory';
import { Sideline, type Picks } from '~/scripts/sideline';

const FIRST_NAMES = ['Aroha', 'Benedict', 'Catriona', 'Dafydd', 'Émile'];
const LAST_NAMES = ['Fairweather', 'O’Hanlon', 'Tuilagi-Marsh', 'van der Merwe', 'Nakagawa', 'Whitcombe'];

export const NAMED_SQUADS: Setup['squads'] = bySide((side) =>
  quickAdd([], FIFTEENS).map((row, index) => ({
    ...row,
    name: `${FIRST_NAMES[(index + Number(side === 'away')) % 5]} ${LAST_NAMES[index % 6]}`,
  })),
);

/** Lets every write that can finish do so. Needs Jest's fake timers. */
export const settle = (): Promise<void> => jest.advanceTimersByTimeAsync(0);

/** Records an event through the entry sheet, and throws if it is turned down. */
export function record(app: Sideline, team: Side, action: Action, picks: Picks = {}): void {
  const outcome = app.enter({ from: 'change', team }, team, action, picks);
  if (outcome.status !== 'ready') throw new Error(`${action}: ${outcome.text}`);
}

export const scoreTry = (app: Sideline): void => record(app, 'home', 'try', { playerId: 11 });

export function preload(app: Sideline, playerOffId: number, playerOnId: number): void {
  app.enter({ from: 'queue', team: 'home' }, 'home', 'T', { playerOffId, playerOnId });
}

export const save = (app: Sideline) => app.store.dispatch(saveGame());

export const libraryOf = (app: Sideline) => app.store.getState().library;

export const opened = (app: Sideline, id: string): Promise<Game | null> => app.store.dispatch(openGame(id));

/** A fresh launch on a copy of these stored keys. */
export async function launchedOn(entries: Iterable<[string, string]>, now?: number): Promise<Sideline> {
  const app = new Sideline(memoryStorage(entries), now);
  await app.store.dispatch(launch());
  return app;
}

/** Kills the app once its writes have been tried, and launches it again. */
export async function relaunched(app: Sideline, now = app.now): Promise<Sideline> {
  await settle();
  return launchedOn(app.storage.data, now);
}

const off = (playerOffId: number, playerOnId?: number): Picks => ({ playerOffId, playerOnId });
const on = (playerOnId: number, playerOffId?: number): Picks => ({ playerOffId, playerOnId });

type Entry = [Side, Action, Picks?];

// prettier-ignore
const FIRST_HALF: Entry[] = [
  ['home', 'try', { playerId: 11 }], ['home', 'conversion', { playerId: 10 }], ['home', 'penalty'],
  ['away', 'penaltyGoal', { playerId: 10 }], ['away', 'missed-drop', { playerId: 9 }],
  ['home', 'B', off(4, 19)], ['home', 'BR', on(4, 19)], ['away', 'HIA', off(7, 20)], ['away', 'HIAR', on(7, 20)],
  ['away', 'YC', off(3)], ['away', 'SBF', off(6, 18)], ['away', 'YCR', on(3)], ['away', 'SBFR', on(6, 18)],
  ['home', 'YC', off(1)], ['home', 'NP', off(8)], ['home', 'YCR', on(1)], ['home', 'NPR', on(8)],
];

// prettier-ignore
const SECOND_HALF: Entry[] = [
  ['home', 'T', off(2, 16)], ['away', 'I', off(12, 22)], ['home', 'INR', { playerOffId: 16, alsoInjuredId: 2 }],
  ['home', 'NUS', off(7)], ['away', 'RC', off(1)], ['away', 'RCR', off(14, 17)], ['home', 'BC', off(13, 23)],
  ['away', 'takeOff', { playerId: 9 }], ['away', 'putOn', { playerId: 21 }], ['away', 'markInjured', { playerId: 9 }],
  ['away', 'makeAvailable', { playerId: 9 }], ['home', 'HIA', off(5, 20)], ['home', 'notReturning', { playerId: 5 }],
  ['away', 'YC', off(8)], ['away', 'toBench', { playerId: 8 }], ['home', 'penaltyTry'],
  ['away', 'try', { playerId: null }], ['away', 'missed-conversion', { playerId: 10 }],
  ['home', 'missed-penalty', { playerId: 10 }], ['home', 'dropGoal', { playerId: 10 }],
];

/** Plays to full time with every kind of event, yielding after each action. */
export function* wholeGame(app: Sideline): Generator<void> {
  yield void app.newGame({ squads: NAMED_SQUADS });
  for (const [period, entries] of [
    [1, FIRST_HALF],
    [2, SECOND_HALF],
  ] as const) {
    yield app.store.dispatch(startOrPause());
    for (const [team, action, picks = {}] of entries) {
      app.wait(140);
      const named = Object.entries(picks).filter(([, shirt]) => shirt !== undefined);
      yield record(app, team, action, Object.fromEntries(named));
    }
    app.wait(90);
    yield app.store.dispatch(setWhistle(period));
  }
  yield preload(app, 9, 21);
}

export function playedOut(app = new Sideline()): Sideline {
  Array.from(wholeGame(app));
  return app;
}
