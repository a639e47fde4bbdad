import { shifted } from '@/game/clock';
import { followCases } from '@/game/stopwatch';
import { elapsedMs } from '@/game/time';
import type { Game, Timer } from '@/game/types';

export const UNDO_MS = 15_000;

/** The last action, as the game either side of it. */
export type LastAction = { words: string; at: number; before: Game; after: Game };

function clockWithout({ before, after, at }: LastAction, clock: Timer, now: number): Timer {
  if (after.clock === before.clock) return clock;
  // Untouched since a whistle, the clock runs on as if the whistle had never paused it.
  if (clock === after.clock) return before.clock;
  return shifted(clock, elapsedMs(before.clock, at) - elapsedMs(after.clock, at), now);
}

/** Takes the action back whole, keeping what has been done to the two timers since. */
export function takeBack(action: LastAction, game: Game, now: number): Game {
  const restored = { ...action.before, clock: clockWithout(action, game.clock, now) };
  if (game.stopwatch === action.after.stopwatch) return restored;
  return followCases(game, { ...restored, stopwatch: game.stopwatch }, now);
}
