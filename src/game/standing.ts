import type { Code } from '@/game/codes';
import type { Movement, Player, PlayerState } from '@/game/types';

/** A sin bin, in played seconds. */
export type Bin = { eventId: number; start: number; end: number };

/** An open blood or HIA case. It counts real time from `openedAt`, against `limit` seconds. */
export type Care = { eventId: number; code: Code; openedAt: number; limit: number };

/** Where a player is and why. */
export type Whereabouts = {
  state: PlayerState;
  reason: Code | null;
  /** The event that put them there. */
  cause: Movement | null;
  bin: Bin | null;
};

/** From this played second until their next stint, the player was here. */
export type Stint = { from: number; state: PlayerState; reason: Code | null; event: Movement | null };

/** All that replaying the log knows about one player. */
export type Standing = Whereabouts & {
  player: Player;
  /** Their place on the field is empty. */
  gap: boolean;
  /** Who came on for them; while they are due back, whoever has that place now. */
  coveredBy: Standing | null;
  /** The log position at which they last left the field. */
  leftAt: number;
  care: Care | null;
  /** Where a yellow card found them, if that was off the field. Its return puts them back there. */
  found: Whereabouts | null;
  booked: boolean;
  /** Sent off, shown a blue card or out after an HIA. */
  barred: boolean;
  stints: Stint[];
};

export function atKickOff(player: Player): Standing {
  const state = player.starter ? 'onField' : 'bench';
  return {
    player,
    state,
    reason: null,
    cause: null,
    bin: null,
    gap: false,
    coveredBy: null,
    leftAt: -1,
    care: null,
    found: null,
    booked: false,
    barred: false,
    stints: [{ from: 0, state, reason: null, event: null }],
  };
}

export function isOn(standing: Standing): boolean {
  return standing.state === 'onField';
}

/** Where the player would be but for a yellow card shown off the field. */
export function beneathCard(standing: Standing): Whereabouts {
  return standing.found ?? standing;
}

/** Off for a while, with a place on the field to go back to. */
export function isDueBack(standing: Standing): boolean {
  return beneathCard(standing).state === 'offTemp';
}

/** Out of the game, but free to be brought back on. */
export function wasReplaced(standing: Standing): boolean {
  return standing.state === 'offPermanent' && !standing.barred;
}

/** The player on the field who is keeping this one's place. */
export function standInOf(standing: Standing): Standing | null {
  const { coveredBy } = standing;
  return isDueBack(standing) && coveredBy && isOn(coveredBy) ? coveredBy : null;
}

export type Spell = Stint & { to: number };

/** A player's game up to `played`. Whatever lies beyond it is cut off. */
export function spellsOf({ stints }: Standing, played: number): Spell[] {
  return stints
    .map((stint, index) => ({ ...stint, to: Math.min(played, stints[index + 1]?.from ?? played) }))
    .filter((spell) => spell.to > spell.from);
}

export function secondsOnField(standing: Standing, played: number): number {
  return spellsOf(standing, played)
    .filter(({ state }) => state === 'onField')
    .reduce((sum, { from, to }) => sum + to - from, 0);
}
