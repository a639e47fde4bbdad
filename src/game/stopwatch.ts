import { replay } from '@/game/replay';
import { stopped, toggled } from '@/game/time';
import { openCases, type InCare } from '@/game/timers';
import type { Game } from '@/game/types';

export const IDLE_STOPWATCH: Game['stopwatch'] = { elapsedMs: 0, runningSince: null, caseId: null };

export function toggleStopwatch(game: Game, now: number): Game {
  return { ...game, stopwatch: { ...game.stopwatch, ...toggled(game.stopwatch, now) } };
}

export function resetStopwatch(game: Game): Game {
  return { ...game, stopwatch: IDLE_STOPWATCH };
}

function timing(game: Game, { care }: InCare): Game {
  return { ...game, stopwatch: { elapsedMs: 0, runningSince: care.openedAt, caseId: care.eventId } };
}

/** After a change to the log: takes up a new case if the timer is free, and moves on from one that has ended. */
export function followCases(before: Game, after: Game, now: number): Game {
  const { stopwatch } = after;
  const open = openCases(replay(after));
  if (stopwatch.caseId !== null && !open.some(({ care }) => care.eventId === stopwatch.caseId)) {
    return open[0]
      ? timing(after, open[0])
      : { ...after, stopwatch: { ...stopped(stopwatch, now), caseId: null } };
  }
  const known = new Set(openCases(replay(before)).map(({ care }) => care.eventId));
  const fresh = open.find(({ care }) => !known.has(care.eventId));
  return fresh && stopwatch.runningSince === null ? timing(after, fresh) : after;
}
