import { dayOf, isDay } from '@/game/dates';
import { LIMITS, parseText, parseWhole } from '@/game/input';
import { squadErrors, withSquad, type RowErrors, type SquadRow } from '@/game/squads';
import { IDLE_STOPWATCH } from '@/game/stopwatch';
import { SIDES, bySide, type Game, type HalfLength, type Side } from '@/game/types';

/** The New game form, as typed. */
export type Setup = {
  teams: Record<Side, string>;
  date: string;
  halfLength: HalfLength;
  /** `null` until the user types one: it then follows the half length. */
  binMinutes: string | null;
  squads: Record<Side, SquadRow[]>;
};

export type SetupErrors = {
  teams: Record<Side, string | undefined>;
  date?: string;
  binMinutes?: string;
  squads: Record<Side, Map<number, RowErrors>>;
  count: number;
};

export function blankSetup(now: number): Setup {
  return {
    teams: bySide(() => ''),
    date: dayOf(now),
    halfLength: 40,
    binMinutes: null,
    squads: bySide(() => []),
  };
}

export function binMinutesText({ binMinutes, halfLength }: Pick<Setup, 'binMinutes' | 'halfLength'>): string {
  return binMinutes ?? (halfLength === 7 ? '2' : '10');
}

const parseBin = (setup: Setup) => parseWhole(binMinutesText(setup), 1, 20);

export function setupErrors(setup: Setup): SetupErrors {
  const teams = bySide((side) => {
    const { value, error } = parseText(setup.teams[side], LIMITS.name);
    return value === '' ? `Enter the ${side} team’s name` : error;
  });
  const date = isDay(setup.date) ? undefined : 'Choose a date';
  const binMinutes = parseBin(setup).error;
  const squads = bySide((side) => squadErrors(setup.squads[side]));
  const count =
    [teams.home, teams.away, date, binMinutes].filter(Boolean).length + squads.home.size + squads.away.size;
  return { teams, date, binMinutes, squads, count };
}

/** The game that a form describes, or `null` if the form has errors. */
export function gameFrom(setup: Setup, id: string, now: number): Game | null {
  const binMinutes = parseBin(setup).value;
  if (!binMinutes || setupErrors(setup).count > 0) return null;
  const empty: Game = {
    id,
    homeTeam: setup.teams.home.trim(),
    awayTeam: setup.teams.away.trim(),
    date: setup.date,
    halfLength: setup.halfLength,
    binMinutes,
    status: 'inProgress',
    createdAt: now,
    savedAt: null,
    clock: { elapsedMs: 0, runningSince: null },
    whistles: [],
    stopwatch: IDLE_STOPWATCH,
    players: [],
    events: [],
    queue: [],
    nextId: 1,
    reportNotes: '',
  };
  return SIDES.reduce((game, side) => withSquad(game, side, setup.squads[side]), empty);
}
