import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Draft } from '@/game/entry/draft';
import type { Side } from '@/game/types';
import type { LastAction } from '@/game/undo';
import type { WhistledPeriod } from '@/game/whistles';
import { library } from '@/store/library-slice';

/** What is open over the live screen. */
export type OpenSheet =
  | { kind: 'entry'; draft: Draft }
  | { kind: 'clock' }
  | { kind: 'whistle'; period: WhistledPeriod }
  | { kind: 'queue' }
  | { kind: 'squad'; team: Side }
  | { kind: 'player'; team: Side; playerId: number; draft: Draft };

type LiveState = {
  /** The phone's time at the last tick or change. Screens read this, never the phone's clock. */
  now: number;
  sheet: OpenSheet | null;
  lastAction: LastAction | null;
  /** The bins and cases that are due and have been announced, as event ids by game. */
  announced: Record<string, number[]>;
};

const initialState: LiveState = { now: 0, sheet: null, lastAction: null, announced: {} };

export const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    updated: (state, { payload }: PayloadAction<Partial<LiveState>>) => ({ ...state, ...payload }),
  },
  extraReducers: (builder) =>
    builder.addCase(library.currentChanged, ({ now, announced }) => ({ ...initialState, now, announced })),
});

export const liveUpdated = liveSlice.actions.updated;

export const showSheet = (sheet: OpenSheet | null) => liveUpdated({ sheet });
