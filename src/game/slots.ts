import { CODES, CODE_LIST, ruleOf, type Code } from '@/game/codes';
import { beneathCard, isDueBack, isOn, wasReplaced, type Standing } from '@/game/standing';
import type { Status } from '@/game/statuses';
import type { Detail, Role } from '@/game/types';

/** A part that a player takes in an event. Replay checks events against these, and the sheet offers from them. */
export type Slot = {
  role: Role;
  required: boolean;
  question: string;
  /** Why this player cannot take the part, as the rest of a sentence that starts with their number. */
  obstacle: (standing: Standing) => string | null;
  /** Who else can be typed in: any shirt of either team, or one that joins the bench. */
  open?: 'anyShirt' | 'newcomer';
};

const unless =
  (possible: (standing: Standing) => boolean, phrase: string): Slot['obstacle'] =>
  (standing) =>
    possible(standing) ? null : phrase;

const cannotLeave = unless(isOn, 'is not on the field');

function cannotEnter(standing: Standing): string | null {
  if (isOn(standing)) return 'is already on the field';
  const free = standing.state === 'bench' || wasReplaced(standing);
  return free || (standing.state === 'offTemp' && standing.reason !== 'YC') ? null : 'cannot come on';
}

export function enteringSlot(role: Role, required: boolean, question = 'Who comes on?'): Slot {
  return { role, required, question, obstacle: cannotEnter, open: 'newcomer' };
}

function anyShirt(role: Role, required: boolean, question: string): Slot {
  return { role, required, question, obstacle: () => null, open: 'anyShirt' };
}

function slotsOfCode(code: Code): Slot[] {
  const { card, leaves, enters, returnOf, alsoInjures } = CODES[code];
  if (card) return [anyShirt('playerOffId', true, 'Who gets the card?')];
  const slots: Slot[] = [];
  if (returnOf) {
    const obstacle = unless(
      (s) => s.state === 'offTemp' && s.reason === returnOf,
      `is not due back from ${returnOf}`,
    );
    slots.push({ role: 'playerOnId', required: true, question: 'Who returns?', obstacle });
  }
  if (leaves) {
    const required = leaves === 'required';
    const question = required ? 'Who goes off?' : 'Who makes way?';
    slots.push({ role: 'playerOffId', required, question, obstacle: cannotLeave });
  }
  if (enters && !returnOf) slots.push(enteringSlot('playerOnId', enters === 'required'));
  if (alsoInjures) {
    const obstacle = unless(wasReplaced, 'was not replaced earlier');
    slots.push({
      role: 'alsoInjuredId',
      required: false,
      question: 'Is a replaced player injured too?',
      obstacle,
    });
  }
  return slots;
}

const CODE_SLOTS = new Map(CODE_LIST.map((code) => [code, slotsOfCode(code)]));

const whom = (obstacle: Slot['obstacle']): Slot => ({
  role: 'playerId',
  required: true,
  question: 'Who?',
  obstacle,
});

const STATUS_SLOTS: Record<Status, Slot> = {
  putOn: enteringSlot('playerId', true),
  takeOff: whom(cannotLeave),
  toBench: whom(unless((s) => s.state === 'offTemp' && !s.found, 'is not due back on the field')),
  notReturning: whom(
    unless((s) => isDueBack(s) && beneathCard(s).reason !== 'YC', 'is not off for B, HIA, SBF or NP'),
  ),
  markInjured: whom(unless((s) => s.state === 'bench' || wasReplaced(s), 'cannot be marked injured')),
  makeAvailable: whom(
    unless((s) => wasReplaced(s) || (s.state === 'injured' && !s.barred), 'cannot be made available'),
  ),
};

const SCORER = [anyShirt('playerId', false, 'Who scored?')];
const KICKER = [anyShirt('playerId', false, 'Who kicked?')];

export function slotsOf(detail: Detail): Slot[] {
  switch (detail.kind) {
    case 'substitution':
      return CODE_SLOTS.get(detail.subType) ?? [];
    case 'status':
      return [STATUS_SLOTS[detail.status]];
    case 'score':
      return detail.scoreType === 'penaltyTry' ? [] : detail.scoreType === 'try' ? SCORER : KICKER;
    case 'missedKick':
      return KICKER;
    case 'penalty':
      return [];
  }
}

/** The empty places that this code can fill with nobody leaving. */
export function placesFor(code: Code | null, squad: Standing[]): Standing[] {
  const { fills } = ruleOf(code);
  return squad.filter((standing) => standing.gap && (!fills || standing.reason === fills));
}

export const NO_PLACE = 'No sent-off player’s place is empty';

/** What makes an event impossible, in two parts so that a time can go between them. */
export type Fault = { what: string; why: string | null };

export function faultOf(
  detail: Detail,
  cast: Partial<Record<Role, Standing>>,
  squad: Standing[],
): Fault | null {
  for (const { role, required, obstacle } of slotsOf(detail)) {
    const standing = cast[role];
    if (!standing && required) return { what: 'A player is missing', why: null };
    const phrase = standing && obstacle(standing);
    if (phrase) return { what: `${standing.player.number} ${phrase}`, why: whyOff(standing) };
  }
  const fillsPlace = detail.kind === 'substitution' && CODES[detail.subType].fills && !cast.playerOffId;
  if (fillsPlace && placesFor(detail.subType, squad).length === 0) {
    return { what: NO_PLACE, why: null };
  }
  return null;
}

function whyOff({ state, reason, barred }: Standing): string | null {
  if (!reason || state === 'bench') return null;
  if (reason === 'RC') return 'sent off';
  if (state === 'injured') return barred ? 'out after an HIA' : 'injured';
  return CODES[reason].words.toLowerCase();
}
