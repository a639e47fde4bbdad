import {
  PERIOD_WORDS,
  clockText,
  currentPeriod,
  elapsedMs,
  nominalEnd,
  periodEnd,
  periodStart,
  playedAt,
  toggled,
  type Timing,
} from '@/game/time';
import type { Game, Moment, Period, Timer } from '@/game/types';

const SECONDS_AHEAD_ALLOWED = 60;

/** Where the game has got to at one instant. */
export type Present = {
  now: number;
  moment: Moment;
  played: number;
  /** The period that has just ended, until the clock moves on from its whistle. */
  ended: Period | null;
};

export function presentOf(game: Game, now: number): Present {
  const period = currentPeriod(game);
  const ms = elapsedMs(game.clock, now);
  const startMs = periodStart(game, period) * 1000;
  const moment = { period, gameTimeSeconds: Math.floor(ms / 1000) };
  const atHalfTime = period === 2 && ms === startMs && game.clock.runningSince === null;
  const atFullTime = period === 3 && ms <= startMs;
  return { now, moment, played: playedAt(game, moment), ended: atHalfTime ? 1 : atFullTime ? 2 : null };
}

/** The latest moment of play: the clock, or the end of the period whose whistle has just gone. */
export function lastPlay(timing: Timing, { moment, ended }: Present): Moment {
  return ended ? { period: ended, gameTimeSeconds: periodEnd(timing, ended) } : moment;
}

/** The latest period in which an event can fall. Extra time starts only once the clock passes full time. */
export function lastOpenPeriod({ moment, ended }: Present): Period {
  return ended === 2 ? 2 : moment.period;
}

export function toggleClock(game: Game, now: number): Game {
  return { ...game, clock: toggled(game.clock, now) };
}

export function shifted(timer: Timer, ms: number, now: number): Timer {
  return {
    elapsedMs: Math.max(0, elapsedMs(timer, now) + ms),
    runningSince: timer.runningSince === null ? null : now,
  };
}

export function adjustClock(game: Game, seconds: number, now: number): Game {
  return { ...game, clock: shifted(game.clock, seconds * 1000, now) };
}

export function setClock(game: Game, seconds: number, now: number): Game {
  return { ...game, clock: shifted(game.clock, seconds * 1000 - elapsedMs(game.clock, now), now) };
}

function tooEarly(timing: Timing, { period, gameTimeSeconds }: Moment): string | null {
  const start = periodStart(timing, period);
  return gameTimeSeconds < start
    ? `Too early: ${PERIOD_WORDS[period].toLowerCase()} starts at ${clockText(start)}`
    : null;
}

/**
 * Why a period cannot have ended at this time, if it cannot. The clock may have been left paused, so an end past
 * the moment `reached` is allowed, but one a whole half over time is a slip of the thumb.
 */
export function endFault(timing: Timing, end: Moment, reached: Moment): string | null {
  const recorded = end.period === reached.period ? reached.gameTimeSeconds : periodEnd(timing, end.period);
  const latest = Math.max(recorded, nominalEnd(timing, end.period) + timing.halfLength * 60);
  return end.gameTimeSeconds > latest
    ? `Too late: ${PERIOD_WORDS[end.period].toLowerCase()} ends by ${clockText(latest)}`
    : tooEarly(timing, end);
}

/** Why the user cannot give an event this time, if they cannot. */
export function timeFault(game: Game, moment: Moment, now: number): string | null {
  const present = presentOf(game, now);
  const words = PERIOD_WORDS[moment.period];
  if (moment.period > lastOpenPeriod(present)) return `${words} has not started`;
  const end = periodEnd(game, moment.period);
  if (moment.gameTimeSeconds > end) return `Too late: the ${words} ended at ${clockText(end)}`;
  if (playedAt(game, moment) > present.played + SECONDS_AHEAD_ALLOWED) {
    return `${clockText(moment.gameTimeSeconds)} is more than ${SECONDS_AHEAD_ALLOWED} seconds ahead of the clock`;
  }
  return tooEarly(game, moment);
}

/** Moves a game's timestamps with the phone's time, so that no timer notices the change. */
export function followPhoneTime(game: Game, ms: number): Game {
  const moved = <T extends Timer>(timer: T): T =>
    timer.runningSince === null ? timer : { ...timer, runningSince: timer.runningSince + ms };
  return {
    ...game,
    clock: moved(game.clock),
    stopwatch: moved(game.stopwatch),
    events: game.events.map((event) => ({ ...event, createdAt: event.createdAt + ms })),
  };
}

/** A game stamped in the future had the phone's time set back while the app was closed: it goes on from its last stamp. */
export function caughtUp(game: Game, now: number): Game {
  const stamps = [
    game.clock.runningSince,
    game.stopwatch.runningSince,
    ...game.events.map((e) => e.createdAt),
  ];
  const latest = Math.max(...stamps.map((stamp) => stamp ?? 0));
  return latest > now ? followPhoneTime(game, now - latest) : game;
}
