import { CODES, ruleOf, type Code } from '@/game/codes';
import { likeliestPlace, takePlace } from '@/game/places';
import { placesFor } from '@/game/slots';
import {
  beneathCard,
  isDueBack,
  isOn,
  secondsOnField,
  spellsOf,
  wasReplaced,
  type Standing,
} from '@/game/standing';
import type { Status } from '@/game/statuses';
import type { Movement, Player, PlayerState, Role } from '@/game/types';

/** What a movement turned out to do, beyond what its code says. */
export type Effects = {
  /** A player left the field, after this spell and this long in all. */
  left?: { spell: number; total: number };
  entered?: true;
  /** The player who came on had been replaced earlier. */
  recalled?: true;
  secondYellow?: true;
  /** A card to a player already out of the game. */
  idle?: true;
  /** Seconds of a bin that were still to run when it was ended. */
  unserved?: number;
  /** Someone else's empty place was filled. */
  filled?: { player: Player; reason: Code | null };
};

/** One possible movement, with all that is needed to carry it out. Replay owns the standings that it changes. */
export type Move = {
  event: Movement;
  index: number;
  played: number;
  binSeconds: number;
  squad: Standing[];
  cast: Partial<Record<Role, Standing>>;
  effects: Effects;
};

function place(standing: Standing, state: PlayerState, reason: Code | null, move: Move): void {
  standing.state = state;
  standing.reason = reason;
  standing.cause = move.event;
  standing.stints.push({ from: move.played, state, reason, event: move.event });
}

/** A player replaced straight from the bin is back for no time at all, so theirs is the spell before the card. */
function spellEnding(standing: Standing, played: number): number {
  const { from = 0, event } = standing.stints.at(-1) ?? {};
  const fromBin = from === played && event?.kind === 'substitution' && event.subType === 'YCR';
  const earlier = fromBin && spellsOf(standing, played).findLast(({ state }) => state === 'onField');
  return earlier ? earlier.to - earlier.from : played - from;
}

function leave(standing: Standing, state: PlayerState, reason: Code | null, move: Move): void {
  move.effects.left = {
    spell: spellEnding(standing, move.played),
    total: secondsOnField(standing, move.played),
  };
  standing.gap = true;
  standing.leftAt = move.index;
  place(standing, state, reason, move);
}

function endTimers(standing: Standing, move: Move): void {
  if (standing.bin && standing.bin.end > move.played) move.effects.unserved = standing.bin.end - move.played;
  standing.bin = null;
  standing.care = null;
}

function enter(standing: Standing, code: Code | null, move: Move): void {
  const { playerOffId: leaver, placeOfId: named } = move.cast;
  const vacated = leaver ?? likeliestPlace(standing, named, placesFor(code, move.squad));
  if (!leaver && vacated && vacated !== standing) {
    move.effects.filled = { player: vacated.player, reason: vacated.reason };
  }
  if (wasReplaced(standing)) move.effects.recalled = true;
  move.effects.entered = true;
  const resuming = code ? !!CODES[code].returnOf : isDueBack(standing) && !named;
  takePlace(standing, vacated, resuming, move.squad);
  endTimers(standing, move);
  place(standing, 'onField', null, move);
}

/** A player who makes way for a front-rower comes back with the team's latest on-field yellow card. */
function startBin(standing: Standing, code: Code, move: Move): void {
  const carded = move.squad.filter((other) => other.reason === 'YC' && !other.found);
  const shared = CODES[code].card ? null : carded.sort((a, b) => b.leftAt - a.leftAt)[0]?.bin;
  standing.bin = {
    eventId: move.event.id,
    start: move.played,
    end: shared?.end ?? move.played + move.binSeconds,
  };
}

function showCard(standing: Standing, code: Code, move: Move): void {
  const yellow = CODES[code].card === 'yellow';
  if (standing.barred && (yellow || standing.reason === 'RC' || standing.reason === code)) {
    move.effects.idle = true;
    return;
  }
  const go = isOn(standing) ? leave : place;
  if (yellow && !standing.booked) {
    const { state, reason, cause, bin } = standing;
    standing.found = isOn(standing) ? null : { state, reason, cause, bin };
    standing.booked = true;
    go(standing, 'offTemp', code, move);
    startBin(standing, code, move);
    return;
  }
  if (yellow) move.effects.secondYellow = true;
  Object.assign(standing, { barred: true, bin: null, care: null, found: null });
  go(standing, 'offPermanent', yellow ? 'RC' : code, move);
}

function substitute(code: Code, move: Move): void {
  const rule = CODES[code];
  const { playerOffId: off, playerOnId: on, alsoInjuredId: alsoInjured } = move.cast;
  if (off && rule.card) return showCard(off, code, move);
  if (off && rule.becomes) {
    leave(off, rule.becomes, code, move);
    if (rule.bin) startBin(off, code, move);
    if (rule.limit)
      off.care = { eventId: move.event.id, code, openedAt: move.event.createdAt, limit: rule.limit };
  }
  if (alsoInjured) place(alsoInjured, 'injured', 'I', move);
  if (on?.found) {
    const { found, care } = on;
    endTimers(on, move);
    place(on, found.state, found.reason, move);
    Object.assign(on, found, { care, found: null });
  } else if (on) {
    enter(on, code, move);
  }
}

/** Keeps the code and the event that took them off. A yellow card shown since then still runs its course. */
function stayOff(standing: Standing, move: Move): void {
  const where = beneathCard(standing);
  where.state = ruleOf(where.reason).limit ? 'injured' : 'offPermanent';
  where.bin = null;
  standing.care = null;
  standing.barred = where.reason === 'HIA';
  standing.stints.push({
    from: move.played,
    state: standing.state,
    reason: standing.reason,
    event: move.event,
  });
}

const STATUS_MOVES: Record<Status, (standing: Standing, move: Move) => void> = {
  putOn: (standing, move) => enter(standing, null, move),
  takeOff: (standing, move) => leave(standing, 'bench', null, move),
  toBench: (standing, move) => {
    endTimers(standing, move);
    place(standing, 'bench', null, move);
  },
  notReturning: stayOff,
  markInjured: (standing, move) => place(standing, 'injured', 'I', move),
  makeAvailable: (standing, move) => place(standing, 'bench', null, move),
};

export function carryOut(move: Move): void {
  const { event, cast } = move;
  if (event.kind === 'substitution') substitute(event.subType, move);
  else if (cast.playerId) STATUS_MOVES[event.status](cast.playerId, move);
}
