import { followPhoneTime } from '@/game/clock';
import { replay } from '@/game/replay';
import { dueAlerts } from '@/game/timers';
import { keep } from '@/store/library-actions';
import { liveUpdated } from '@/store/live-slice';
import { selectLiveGame, selectPresent } from '@/store/selectors';
import type { Thunk } from '@/store/store';

const JITTER_MS = 1_000;

/**
 * Reads the phone's time into the store. If it has been changed, the games in progress move with it.
 * Out of sight, a jump forward looks just like a sleeping phone, whose uptime stands still, so it is time passed.
 */
export const readTime = (): Thunk<number> => (dispatch, getState, services) => {
  const now = services.now();
  const epoch = now - services.uptime();
  const jump = Math.round(epoch - services.epoch);
  services.epoch = epoch;
  const { library, live } = getState();
  if (jump < -JITTER_MS || (jump > JITTER_MS && services.inFront)) {
    for (const game of Object.values(library.games)) {
      if (game.status === 'inProgress') dispatch(keep(followPhoneTime(game, jump)));
    }
    const { sheet } = live;
    const moved = sheet &&
      'draft' in sheet && { ...sheet.draft, openedAt: sheet.draft.openedAt + jump, touchedAt: now };
    dispatch(liveUpdated({ lastAction: null, sheet: moved ? { ...sheet, draft: moved } : sheet }));
  }
  dispatch(liveUpdated({ now }));
  return now;
};

/** The app has come to the front or left it. Either way the phone may have slept, as the news can come late. */
export const setInFront =
  (inFront: boolean): Thunk =>
  (dispatch, _, services) => {
    services.inFront = false;
    dispatch(readTime());
    services.inFront = inFront;
  };

/** Moves the screens' time on, and announces each bin or case once as it falls due. */
export const tick =
  (): Thunk =>
  (dispatch, getState, { notify }) => {
    dispatch(readTime());
    const state = getState();
    const game = selectLiveGame(state);
    if (!game) return;
    const due = dueAlerts(replay(game), selectPresent(state));
    const { announced } = state.live;
    const told = announced[game.id] ?? [];
    const fresh = due.filter(({ eventId }) => !told.includes(eventId));
    if (fresh.length > 0) notify({ title: fresh.map(({ text }) => text).join('\n'), urgent: true });
    if (fresh.length > 0 || due.length !== told.length)
      dispatch(liveUpdated({ announced: { ...announced, [game.id]: due.map(({ eventId }) => eventId) } }));
  };
