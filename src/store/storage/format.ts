import { CODE_LIST } from '@/game/codes';
import { isDay } from '@/game/dates';
import { replay } from '@/game/replay';
import { KICK_TYPES, SCORE_TYPES } from '@/game/scoring';
import { STATUS_LIST } from '@/game/statuses';
import { HALF_LENGTHS, PERIODS, ROLES, SIDES, type Game, type Score } from '@/game/types';
import { fromTable, toTable } from '@/store/storage/table';

const VERSION = 1;

/** Why a stored game cannot be opened. */
export type Unopenable = 'unreadable' | 'newer';

type Readable = Pick<Game, 'id' | 'homeTeam' | 'awayTeam' | 'date' | 'status' | 'createdAt'> & {
  score: Score;
};

/** A game's entry in the index: all that the list shows of it. */
export type Listing = Readable | { id: string; status: Unopenable };

export function isReadable(listing: Listing): listing is Readable {
  return listing.status === 'inProgress' || listing.status === 'saved';
}

export function listingOf(game: Game): Listing {
  const { id, homeTeam, awayTeam, date, status, createdAt } = game;
  return { id, homeTeam, awayTeam, date, status, createdAt, score: replay(game).score };
}

type Check = (value: unknown) => boolean;

const text: Check = (value) => typeof value === 'string';
const number: Check = Number.isFinite;
const day: Check = (value) => typeof value === 'string' && isDay(value);
const oneOf =
  (allowed: readonly unknown[]): Check =>
  (value) =>
    allowed.includes(value);
const either =
  (...checks: Check[]): Check =>
  (value) =>
    checks.some((check) => check(value));
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
const shape = (fields: Record<string, Check>): Check => {
  const checks = Object.entries(fields);
  return (value) =>
    typeof value === 'object' &&
    value !== null &&
    checks.every(([key, check]) => check(Reflect.get(value, key)));
};

const numberOrNull = either(number, oneOf([null]));
const timer = { elapsedMs: number, runningSince: numberOrNull };
const owned = { id: number, team: oneOf(SIDES) };
const cast = Object.fromEntries(ROLES.map((role) => [role, either(number, oneOf([undefined]))]));
const event = (kind: string, detail: Record<string, Check>): Check =>
  shape({
    kind: oneOf([kind]),
    ...detail,
    ...owned,
    ...cast,
    period: oneOf(PERIODS),
    gameTimeSeconds: number,
    createdAt: number,
  });
const heading = {
  id: text,
  homeTeam: text,
  awayTeam: text,
  date: day,
  status: oneOf(['inProgress', 'saved']),
  createdAt: number,
};

const isGame = shape({
  ...heading,
  halfLength: oneOf(HALF_LENGTHS),
  binMinutes: number,
  savedAt: numberOrNull,
  clock: shape(timer),
  whistles: (value) => listOf(number)(value) && (value as unknown[]).length < PERIODS.length,
  stopwatch: shape({ ...timer, caseId: numberOrNull }),
  players: listOf(shape({ ...owned, number, name: text, starter: oneOf([true, false]) })),
  events: listOf(
    either(
      event('substitution', { subType: oneOf(CODE_LIST) }),
      event('status', { status: oneOf(STATUS_LIST) }),
      event('score', { scoreType: oneOf(SCORE_TYPES) }),
      event('missedKick', { kickType: oneOf(KICK_TYPES) }),
      event('penalty', {}),
    ),
  ),
  queue: listOf(shape({ ...owned, ...cast, subType: oneOf(CODE_LIST) })),
  nextId: number,
  reportNotes: text,
});

const isListing = shape({ ...heading, score: shape({ home: number, away: number }) });

function parsed(stored: string | null): Record<string, unknown> {
  try {
    return Object(JSON.parse(stored ?? ''));
  } catch {
    return {};
  }
}

export function encodeGame(game: Game): string {
  const packed = { ...game, players: toTable(game.players), events: toTable(game.events) };
  return JSON.stringify({ version: VERSION, game: packed });
}

export function decodeGame(stored: string | null, id: string): Game | Unopenable {
  const { version, game: found } = parsed(stored);
  if (typeof version === 'number' && version > VERSION) return 'newer';
  const packed = Object(found);
  const game = { ...packed, players: fromTable(packed.players), events: fromTable(packed.events) };
  return version === VERSION && isGame(game) && game.id === id ? game : 'unreadable';
}

export function encodeIndex(listings: Listing[]): string {
  return JSON.stringify({ version: VERSION, games: listings.filter(isReadable) });
}

/** The entries that can be trusted. The rest are rebuilt from the games' own records. */
export function decodeIndex(stored: string | null): Listing[] {
  const { version, games } = parsed(stored);
  return version === VERSION && Array.isArray(games) ? games.filter(isListing) : [];
}
