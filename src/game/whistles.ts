import { presentOf, shifted, type Present } from '@/game/clock';
import { pullBack } from '@/game/log';
import { PERIOD_WORDS, clockText, nominalEnd, periodEnd } from '@/game/time';
import type { Game, Period } from '@/game/types';

export type WhistledPeriod = 1 | 2;

export const WHISTLE_WORDS: Record<WhistledPeriod, string> = { 1: 'Half time', 2: 'Full time' };

export function nextWhistle(game: Game): WhistledPeriod | null {
  return game.whistles.length < 2 ? ((game.whistles.length + 1) as WhistledPeriod) : null;
}

/** The period being played, or the whistle that has just ended one. */
export function phaseWords({ ended, moment }: Present): string {
  return ended ? WHISTLE_WORDS[ended as WhistledPeriod] : PERIOD_WORDS[moment.period];
}

/** What setting this whistle now would do, or why it cannot be set. */
export function whistleHint(game: Game, period: WhistledPeriod, { moment }: Present): string {
  const blown = game.whistles[period - 1];
  if (blown !== undefined) return `Set at ${clockText(blown)}. To change that, tap it in the log.`;
  if (nextWhistle(game) !== period) return 'Set half time first.';
  const early = nominalEnd(game, period) - moment.gameTimeSeconds;
  return early > 0
    ? `Pauses the clock and moves it forward by ${clockText(early)}.`
    : `Pauses the clock, and keeps ${clockText(-early)} of added time.`;
}

/** Gives a whistle its reading. Events then past the period's end move back to it. */
export function moveWhistle(game: Game, period: WhistledPeriod, seconds: number): Game {
  const whistles = [...game.whistles];
  whistles[period - 1] = seconds;
  const end = { period, gameTimeSeconds: periodEnd({ ...game, whistles }, period) };
  return { ...game, whistles, events: pullBack(game.events, end, period) };
}

/** Ends the period being played, and pauses the clock at its nominal end. */
export function blowWhistle(game: Game, period: WhistledPeriod, now: number): Game {
  return {
    ...moveWhistle(game, period, presentOf(game, now).moment.gameTimeSeconds),
    clock: { elapsedMs: nominalEnd(game, period) * 1000, runningSince: null },
  };
}

/** Puts the clock and later events back into the period that the latest whistle ended. */
export function removeWhistle(game: Game, now: number): Game {
  const whistle = game.whistles.at(-1);
  if (whistle === undefined) return game;
  const period = game.whistles.length as Period;
  const end = periodEnd(game, period);
  const restart = nominalEnd(game, period);
  // An early whistle can have events set between it and the nominal end; they keep their times.
  const before = game.events.filter((event) => event.period === period && event.gameTimeSeconds < end);
  const join = Math.max(whistle, before.at(-1)?.gameTimeSeconds ?? 0);
  const events = game.events.map((event) => {
    if (event.period < period) return event;
    const gameTimeSeconds =
      event.period === period
        ? Math.min(event.gameTimeSeconds, join)
        : join + Math.max(0, event.gameTimeSeconds - restart);
    return { ...event, period, gameTimeSeconds };
  });
  const clock = shifted(game.clock, (join - restart) * 1000, now);
  return { ...game, whistles: game.whistles.slice(0, -1), events, clock };
}
