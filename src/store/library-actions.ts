import { caughtUp } from '@/game/clock';
import { finished } from '@/game/finish';
import { LIMITS, parseText } from '@/game/input';
import { needingFix, replay } from '@/game/replay';
import { gameFrom, type Setup } from '@/game/setup';
import type { Game, Moment } from '@/game/types';
import { library } from '@/store/library-slice';
import { liveUpdated } from '@/store/live-slice';
import { selectChangeableGame } from '@/store/selectors';
import type { Thunk } from '@/store/store';

export const STORAGE_FULL = 'Could not save — free space';

export const UNOPENABLE_WORDS = {
  missing: 'That game is not on this phone',
  unreadable: 'This game’s record cannot be read',
  newer: 'This game needs a newer version of the app',
} as const;

/** Writes a game and shows it. */
export const keep =
  (game: Game): Thunk =>
  (dispatch, _, { archive }) => {
    archive.put(game);
    dispatch(library.gameChanged(game));
  };

const makeCurrent =
  (id: string | null): Thunk =>
  (dispatch, getState, { archive }) => {
    if (getState().library.currentId === id) return;
    archive.setCurrent(id);
    dispatch(library.currentChanged(id));
  };

const leave =
  (id: string): Thunk =>
  (dispatch, getState) => {
    if (getState().library.currentId === id) dispatch(makeCurrent(null));
  };

export const launch =
  (): Thunk<Promise<void>> =>
  async (dispatch, _, { archive, now }) => {
    const contents = await archive.load().catch(() => null);
    dispatch(liveUpdated({ now: now() }));
    if (!contents) return void dispatch(library.loadFailed());
    dispatch(library.loaded(contents));
    for (const game of contents.games.filter(({ status }) => status === 'inProgress')) {
      const current = caughtUp(game, now());
      if (current !== game) dispatch(keep(current));
    }
  };

/** Returns the new game's id, or `null` if the form has errors. */
export const createGame =
  (setup: Setup): Thunk<string | null> =>
  (dispatch, _, { newId, now }) => {
    const game = gameFrom(setup, newId(), now());
    if (!game) return null;
    dispatch(keep(game));
    dispatch(makeCurrent(game.id));
    return game.id;
  };

/** Brings a game into the store, making it the current one if it is in progress. Says why if it cannot. */
export const openGame =
  (id: string): Thunk<Promise<Game | null>> =>
  async (dispatch, getState, { archive, notify }) => {
    const { games, listings } = getState().library;
    const game = !Object.hasOwn(listings, id) ? 'missing' : (games[id] ?? (await archive.read(id)));
    if (typeof game === 'string') {
      if (game !== 'missing') dispatch(library.foundUnopenable({ id, status: game }));
      notify({ title: UNOPENABLE_WORDS[game] });
      return null;
    }
    if (!games[id]) dispatch(library.gameChanged(game));
    if (game.status === 'inProgress') dispatch(makeCurrent(id));
    return game;
  };

export const deleteGame =
  (id: string): Thunk =>
  (dispatch, _, { archive }) => {
    archive.remove(id);
    dispatch(leave(id));
    dispatch(library.gameDeleted(id));
  };

/** Locks the current game, ended at this moment or else at the present. */
export const saveGame =
  (end?: Moment): Thunk<Promise<'saved' | 'failed' | 'refused'>> =>
  async (dispatch, getState, { archive, now }) => {
    const game = selectChangeableGame(getState());
    if (!game || needingFix(replay(game)).length > 0) return 'refused';
    const saved = finished(game, now(), end);
    dispatch(library.saveStarted(game.id));
    const landed = await archive.lock(saved);
    if (landed) {
      dispatch(library.gameChanged(saved));
      dispatch(leave(game.id));
    }
    dispatch(library.saveEnded(game.id));
    return landed ? 'saved' : 'failed';
  };

/** Stores a game's notes, or returns why it will not. */
export const writeNotes =
  (id: string, text: string): Thunk<string | null> =>
  (dispatch, getState) => {
    const game = getState().library.games[id];
    const { value, error } = parseText(text, LIMITS.notes);
    if (game && value !== undefined && value !== game.reportNotes)
      dispatch(keep({ ...game, reportNotes: value }));
    return error ?? null;
  };
