import { lruMemoize } from '@reduxjs/toolkit';

import { presentOf, type Present } from '@/game/clock';
import { planEntry } from '@/game/entry/plan';
import type { Game } from '@/game/types';
import { UNDO_MS, type LastAction } from '@/game/undo';
import { isReadable, type Listing } from '@/store/storage/format';
import type { RootState } from '@/store/store';

export function selectLiveGame({ library }: RootState): Game | undefined {
  return library.currentId === null ? undefined : library.games[library.currentId];
}

/** The current game, unless it is being saved. */
export function selectChangeableGame(state: RootState): Game | undefined {
  const game = selectLiveGame(state);
  return game && !state.library.savingIds.includes(game.id) ? game : undefined;
}

const BEFORE_KICK_OFF: Present = {
  now: 0,
  moment: { period: 1, gameTimeSeconds: 0 },
  played: 0,
  ended: null,
};

// Remembering only the latest result keeps a running clock from filling memory.
const latestPresent = lruMemoize(presentOf);

export function selectPresent(state: RootState): Present {
  const game = selectLiveGame(state);
  return game ? latestPresent(game, state.live.now) : BEFORE_KICK_OFF;
}

/** Shared by the sheet and by Confirm, which therefore records exactly what the sheet showed. */
export const latestPlan = lruMemoize(planEntry);

export function selectUndo({ live }: RootState): LastAction | null {
  return live.lastAction && live.now - live.lastAction.at < UNDO_MS ? live.lastAction : null;
}

function newestFirst(a: Listing, b: Listing): number {
  if (!isReadable(a) || !isReadable(b)) return Number(isReadable(b)) - Number(isReadable(a));
  return a.date === b.date ? b.createdAt - a.createdAt : a.date < b.date ? 1 : -1;
}

const sorted = lruMemoize((listings: Record<string, Listing>) => Object.values(listings).sort(newestFirst));

export function selectListings(state: RootState): Listing[] {
  return sorted(state.library.listings);
}
