import { PERIODS, type Game, type Moment, type Period, type Timer } from '@/game/types';

export type Timing = Pick<Game, 'halfLength' | 'whistles'>;

export const PERIOD_WORDS: Record<Period, string> = { 1: '1st half', 2: '2nd half', 3: 'Extra time' };

export function momentOf({ period, gameTimeSeconds }: Moment): Moment {
  return { period, gameTimeSeconds };
}

export function compareMoments(a: Moment, b: Moment): number {
  return a.period - b.period || a.gameTimeSeconds - b.gameTimeSeconds;
}

export function laterOf(a: Moment, b: Moment | undefined): Moment {
  return momentOf(b && compareMoments(b, a) > 0 ? b : a);
}

export function currentPeriod(timing: Timing): Period {
  return (timing.whistles.length + 1) as Period;
}

export function periodStart(timing: Timing, period: Period): number {
  return (period - 1) * timing.halfLength * 60;
}

export function nominalEnd(timing: Timing, period: Period): number {
  return period * timing.halfLength * 60;
}

/** The reading at which a period ended: its whistle, or its nominal end if the whistle was set early. */
export function periodEnd(timing: Timing, period: Period): number {
  const whistle = timing.whistles[period - 1];
  return whistle === undefined ? Infinity : Math.max(whistle, nominalEnd(timing, period));
}

/** A moment moved by some seconds, though never to before its period's start. */
export function nudged(timing: Timing, { period, gameTimeSeconds }: Moment, seconds: number): Moment {
  return { period, gameTimeSeconds: Math.max(periodStart(timing, period), gameTimeSeconds + seconds) };
}

/** How far the periods before this one overran, in all. */
export function addedBefore(timing: Timing, period: Period): number {
  return PERIODS.slice(0, period - 1).reduce(
    (sum, earlier) => sum + periodEnd(timing, earlier) - nominalEnd(timing, earlier),
    0,
  );
}

/** Seconds of play from kick-off. Sin bins and time on field are measured in these. */
export function playedAt(timing: Timing, { period, gameTimeSeconds }: Moment): number {
  return Math.max(gameTimeSeconds, periodStart(timing, period)) + addedBefore(timing, period);
}

export function elapsedMs(timer: Timer, now: number): number {
  return timer.elapsedMs + (timer.runningSince === null ? 0 : Math.max(0, now - timer.runningSince));
}

export function stopped(timer: Timer, now: number): Timer {
  return { elapsedMs: elapsedMs(timer, now), runningSince: null };
}

export function toggled(timer: Timer, now: number): Timer {
  return timer.runningSince === null
    ? { elapsedMs: timer.elapsedMs, runningSince: now }
    : stopped(timer, now);
}

/** Whole seconds as `m:ss`, with minutes past 59 and 99. */
export function clockText(seconds: number): string {
  const whole = Math.max(0, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** A moment's reading, with its period where the reading alone would suggest another. */
export function momentText(timing: Timing, { period, gameTimeSeconds }: Moment): string {
  const unclear =
    period === 3 ||
    gameTimeSeconds < periodStart(timing, period) ||
    (period === 1 && gameTimeSeconds > nominalEnd(timing, 1));
  return clockText(gameTimeSeconds) + (unclear ? ` (${PERIOD_WORDS[period].toLowerCase()})` : '');
}
