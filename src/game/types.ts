import type { Code } from '@/game/codes';
import type { KickType, ScoreType } from '@/game/scoring';
import type { Status } from '@/game/statuses';

export const SIDES = ['home', 'away'] as const;
export type Side = (typeof SIDES)[number];

export const HALF_LENGTHS = [7, 35, 40] as const;
export type HalfLength = (typeof HALF_LENGTHS)[number];

/** First half, second half and extra time. */
export const PERIODS = [1, 2, 3] as const;
export type Period = (typeof PERIODS)[number];

/** A clock reading needs its period: 42:00 can happen in both halves. */
export type Moment = { period: Period; gameTimeSeconds: number };

export type Score = Record<Side, number>;

export type Player = { id: number; team: Side; number: number; name: string; starter: boolean };

export type PlayerState = 'onField' | 'bench' | 'offTemp' | 'offPermanent' | 'injured';

/** The fields in which an event can name a player. */
export const ROLES = ['playerOffId', 'playerOnId', 'playerId', 'alsoInjuredId', 'placeOfId'] as const;
export type Role = (typeof ROLES)[number];
export type Cast = Partial<Record<Role, number>>;

export type Detail =
  | { kind: 'substitution'; subType: Code }
  | { kind: 'status'; status: Status }
  | { kind: 'score'; scoreType: ScoreType }
  | { kind: 'missedKick'; kickType: KickType }
  | { kind: 'penalty' };

export type GameEvent = { id: number; team: Side; createdAt: number } & Moment & Detail & Cast;

/** An event that can change where a player is. Cards are substitutions, as their codes are. */
export type Movement = Extract<GameEvent, { kind: 'substitution' | 'status' }>;

export type PendingSub = { id: number; team: Side; subType: Code } & Cast;

/** Time that runs on the phone's clock, so it stays right while the app sleeps. */
export type Timer = { elapsedMs: number; runningSince: number | null };

export type Game = {
  id: string;
  homeTeam: string;
  awayTeam: string;
  /** A calendar day, `YYYY-MM-DD`. */
  date: string;
  halfLength: HalfLength;
  binMinutes: number;
  status: 'inProgress' | 'saved';
  createdAt: number;
  savedAt: number | null;
  clock: Timer;
  /** The clock readings, in seconds, at which half time and then full time were set. */
  whistles: number[];
  /** The blood/HIA timer, and the event whose case it is timing. */
  stopwatch: Timer & { caseId: number | null };
  players: Player[];
  /** In log order. */
  events: GameEvent[];
  queue: PendingSub[];
  /** Players, events and queued changes take their ids from this one counter. */
  nextId: number;
  reportNotes: string;
};

export function isMovement(event: GameEvent): event is Movement {
  return event.kind === 'substitution' || event.kind === 'status';
}

export function names(cast: Cast, playerId: number): boolean {
  return ROLES.some((role) => cast[role] === playerId);
}

export function bySide<T>(make: (side: Side) => T): Record<Side, T> {
  return { home: make('home'), away: make('away') };
}
