import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Game } from '@/game/types';
import { listingOf, type Listing } from '@/store/storage/format';

type LibraryState = {
  phase: 'loading' | 'ready' | 'failed';
  listings: Record<string, Listing>;
  /** Every game in progress, and saved ones once opened. */
  games: Record<string, Game>;
  /** The game in progress that was opened last. */
  currentId: string | null;
  /** The games whose Save is being written. The user cannot change them meanwhile. */
  savingIds: string[];
  storageFull: boolean;
};

const initialState: LibraryState = {
  phase: 'loading',
  listings: {},
  games: {},
  currentId: null,
  savingIds: [],
  storageFull: false,
};

const byId = <T extends { id: string }>(items: T[]): Record<string, T> =>
  Object.fromEntries(items.map((item) => [item.id, item]));

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    loaded(
      state,
      { payload }: PayloadAction<{ listings: Listing[]; games: Game[]; currentId: string | null }>,
    ) {
      return {
        ...state,
        ...payload,
        phase: 'ready',
        listings: byId(payload.listings),
        games: byId(payload.games),
      };
    },
    loadFailed(state) {
      state.phase = 'failed';
    },
    gameChanged(state, { payload: game }: PayloadAction<Game>) {
      state.games[game.id] = game;
      const listing = listingOf(game);
      if (JSON.stringify(state.listings[game.id]) !== JSON.stringify(listing))
        state.listings[game.id] = listing;
    },
    foundUnopenable(state, { payload }: PayloadAction<Listing>) {
      state.listings[payload.id] = payload;
    },
    gameDeleted(state, { payload: id }: PayloadAction<string>) {
      delete state.games[id];
      delete state.listings[id];
    },
    currentChanged(state, { payload }: PayloadAction<string | null>) {
      state.currentId = payload;
    },
    saveStarted(state, { payload: id }: PayloadAction<string>) {
      state.savingIds.push(id);
    },
    saveEnded(state, { payload }: PayloadAction<string>) {
      state.savingIds = state.savingIds.filter((id) => id !== payload);
    },
    storageChanged(state, { payload }: PayloadAction<boolean>) {
      state.storageFull = payload;
    },
  },
});

export const library = librarySlice.actions;
