import { adjustClock, presentOf, setClock, toggleClock } from '@/game/clock';
import { ruleOf } from '@/game/codes';
import { LIMITS } from '@/game/input';
import { removeEvent } from '@/game/log';
import { applyPending, removePending } from '@/game/queue';
import { replay } from '@/game/replay';
import { squadErrors, withSquad, type SquadRow } from '@/game/squads';
import { followCases, resetStopwatch, toggleStopwatch } from '@/game/stopwatch';
import { runningBins } from '@/game/timers';
import type { Game, Side } from '@/game/types';
import { takeBack } from '@/game/undo';
import {
  WHISTLE_WORDS,
  blowWhistle,
  moveWhistle,
  nextWhistle,
  removeWhistle,
  type WhistledPeriod,
} from '@/game/whistles';
import { stepText } from '@/game/wording';
import { keep } from '@/store/library-actions';
import { liveUpdated, showSheet } from '@/store/live-slice';
import { selectChangeableGame, selectUndo } from '@/store/selectors';
import type { Notice, Thunk } from '@/store/store';
import { readTime } from '@/store/tick';

/** Runs a job on the game in progress, unless there is none or it is being saved. */
export const onLiveGame =
  (job: (game: Game, now: number) => Thunk | null): Thunk =>
  (dispatch, getState) => {
    const now = dispatch(readTime());
    const game = selectChangeableGame(getState());
    const next = game && job(game, now);
    if (next) dispatch(next);
  };

function binLimitNotice(before: Game, after: Game, now: number): Notice | null {
  const running = (game: Game) => runningBins(replay(game), presentOf(after, now).played);
  const bins = running(after);
  const fresh = bins.find(({ bin }) => bin.eventId >= before.nextId);
  if (!fresh || bins.length <= LIMITS.bins) return null;
  const what = ruleOf(fresh.reason).card ? 'Card' : 'Change';
  return { title: `Maximum ${LIMITS.bins} sin bins`, detail: `${what} recorded, no timer` };
}

/** Keeps a change to the log, the squads or the queue. With `words` it can be undone; without, Undo is withdrawn. */
export const commit = (changed: Game, words: string | null): Thunk =>
  onLiveGame((before, now) => (dispatch, _, { notify }) => {
    const after = followCases(before, changed, now);
    dispatch(keep(after));
    dispatch(liveUpdated({ lastAction: words === null ? null : { words, at: now, before, after } }));
    const notice = binLimitNotice(before, after, now);
    if (notice) notify(notice);
  });

const commitAndClose =
  (changed: Game, words: string): Thunk =>
  (dispatch) => {
    dispatch(commit(changed, words));
    dispatch(showSheet(null));
  };

export const startOrPause = (): Thunk => onLiveGame((game, now) => keep(toggleClock(game, now)));

export const addTime = (seconds: number): Thunk =>
  onLiveGame((game, now) => keep(adjustClock(game, seconds, now)));

export const setReading = (seconds: number): Thunk =>
  onLiveGame((game, now) => keep(setClock(game, seconds, now)));

export const startOrStopStopwatch = (): Thunk => onLiveGame((game, now) => keep(toggleStopwatch(game, now)));

export const clearStopwatch = (): Thunk => onLiveGame((game) => keep(resetStopwatch(game)));

export const setWhistle = (period: WhistledPeriod): Thunk =>
  onLiveGame((game, now) =>
    nextWhistle(game) === period
      ? commitAndClose(blowWhistle(game, period, now), WHISTLE_WORDS[period])
      : null,
  );

export const editWhistle = (period: WhistledPeriod, seconds: number): Thunk =>
  onLiveGame((game) =>
    game.whistles.length >= period
      ? commitAndClose(moveWhistle(game, period, seconds), `Change to ${WHISTLE_WORDS[period].toLowerCase()}`)
      : null,
  );

export const deleteWhistle = (period: WhistledPeriod): Thunk =>
  onLiveGame((game, now) =>
    game.whistles.length === period
      ? commitAndClose(removeWhistle(game, now), `Deleting ${WHISTLE_WORDS[period].toLowerCase()}`)
      : null,
  );

export const deleteEvent = (id: number): Thunk =>
  onLiveGame((game) => {
    const step = replay(game).steps.find(({ event }) => event.id === id);
    return step ? commitAndClose(removeEvent(game, id), `Deleting ${stepText(game, step)}`) : null;
  });

export const changeSquad = (team: Side, rows: SquadRow[]): Thunk =>
  onLiveGame((game) => (squadErrors(rows).size === 0 ? commit(withSquad(game, team, rows), null) : null));

export const removeQueued = (id: number): Thunk =>
  onLiveGame((game) => commit(removePending(game, id), null));

/** Closes the queue once these are all applied, so that a second tap cannot land on the next row. */
export const applyQueued = (ids: number[]): Thunk =>
  onLiveGame((game, now) => (dispatch, getState) => {
    const { game: changed, applied } = applyPending(game, ids, now);
    if (applied.length === 0 || getState().live.sheet?.kind !== 'queue') return;
    dispatch((applied.length === ids.length ? commitAndClose : commit)(changed, applied.join('; ')));
  });

export const undo = (): Thunk =>
  onLiveGame((game, now) => (dispatch, getState, { notify }) => {
    const action = selectUndo(getState());
    if (!action) return;
    dispatch(keep(takeBack(action, game, now)));
    dispatch(liveUpdated({ lastAction: null }));
    notify({ title: 'Undone', detail: action.words });
  });
