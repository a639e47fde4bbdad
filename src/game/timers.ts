import type { Present } from '@/game/clock';
import { CODES } from '@/game/codes';
import { LIMITS } from '@/game/input';
import type { Match } from '@/game/replay';
import type { Bin, Care, Standing } from '@/game/standing';
import { addedBefore, clockText } from '@/game/time';
import { shirtText } from '@/game/wording';

export type Binned = Standing & { bin: Bin };
export type InCare = Standing & { care: Care };

function everyone(match: Match): Standing[] {
  return [...match.squads.home, ...match.squads.away];
}

/** Oldest first. */
function openBins(match: Match): Binned[] {
  return everyone(match)
    .filter((standing): standing is Binned => standing.bin !== null)
    .sort((a, b) => a.bin.start - b.bin.start || a.bin.eventId - b.bin.eventId);
}

/** Oldest first. */
export function openCases(match: Match): InCare[] {
  return everyone(match)
    .filter((standing): standing is InCare => standing.care !== null)
    .sort((a, b) => a.care.openedAt - b.care.openedAt);
}

export function binLeft(bin: Bin, played: number): number {
  return Math.max(0, bin.end - Math.max(played, bin.start));
}

export function careSeconds(care: Care, now: number): number {
  return Math.max(0, Math.floor((now - care.openedAt) / 1000));
}

export function runningBins(match: Match, played: number): Binned[] {
  return openBins(match).filter(({ bin }) => binLeft(bin, played) > 0);
}

/** The bins that have a timer: running ones first, then those at 0:00. */
export function stripBins(match: Match, played: number): Binned[] {
  const served = openBins(match).filter(({ bin }) => binLeft(bin, played) === 0);
  return [...runningBins(match, played), ...served].slice(0, LIMITS.bins);
}

/** How long a player who is due back has to go: a figure, and the words before or after it. */
export type Wait = { before: string; time: string; after: string; due: boolean };

export function waitOf(match: Match, standing: Standing, { now, played, moment }: Present): Wait | null {
  const { bin, care } = standing;
  if (bin) {
    const left = binLeft(bin, played);
    if (left === 0) return { before: '', time: '0:00', after: 'bin over', due: true };
    if (stripBins(match, played).some((timed) => timed.player === standing.player)) {
      return { before: '', time: clockText(left), after: 'left', due: false };
    }
    return {
      before: 'back at',
      time: clockText(bin.end - addedBefore(match, moment.period)),
      after: '',
      due: false,
    };
  }
  return care && careWait(care, now);
}

function careWait(care: Care, now: number): Wait {
  const seconds = careSeconds(care, now);
  return {
    before: '',
    time: clockText(seconds),
    after: `of ${clockText(care.limit)}`,
    due: seconds >= care.limit,
  };
}

export function waitText({ before, time, after }: Wait): string {
  return `${before} ${time} ${after}`.trim();
}

/** Every bin at 0:00 and every case at its limit, by the event that started it. */
export function dueAlerts(match: Match, { now, played }: Present): { eventId: number; text: string }[] {
  const bins = openBins(match)
    .filter(({ bin }) => binLeft(bin, played) === 0)
    .map(({ bin, player }) => ({ eventId: bin.eventId, text: `${shirtText(match, player)}: sin bin over` }));
  const cases = openCases(match)
    .filter(({ care }) => careWait(care, now).due)
    .map(({ care, player }) => ({
      eventId: care.eventId,
      text: `${shirtText(match, player)}: ${CODES[care.code].words.toLowerCase()} has reached ${clockText(care.limit)}`,
    }));
  return [...bins, ...cases];
}
