import { CODES, isCode, type Code } from '@/game/codes';
import { KICK_TYPES, SCORES, SCORE_TYPES, type KickType, type ScoreType } from '@/game/scoring';
import { enteringSlot, slotsOf, type Slot } from '@/game/slots';
import { isOn, type Standing } from '@/game/standing';
import { STATUSES, type Status } from '@/game/statuses';
import type { Cast, Detail, Role } from '@/game/types';

export type PlayAction = ScoreType | `missed-${KickType}` | 'penalty';

/** Ways to replace a player straight from the sin bin: a YCR and this code from one Confirm. */
export const FROM_BIN = { 'bin-T': 'T', 'bin-I': 'I' } as const;

/** Whatever the entry sheet can record. `fill` puts someone on in the place of the player tapped. */
export type Action = Code | Status | PlayAction | keyof typeof FROM_BIN | 'fill';

export const MISSES = KICK_TYPES.map((kickType) => `missed-${kickType}` as const);
export const PLAY_ACTIONS: PlayAction[] = [...SCORE_TYPES, 'penalty', ...MISSES];

export function isFromBin(action: Action): action is keyof typeof FROM_BIN {
  return action in FROM_BIN;
}

export function isPlay(action: Action | null): action is PlayAction {
  return PLAY_ACTIONS.some((play) => play === action);
}

export function isCard(action: Action | null): boolean {
  return !!action && isCode(action) && !!CODES[action].card;
}

export function detailOf(action: Action): Detail {
  if (isCode(action)) return { kind: 'substitution', subType: action };
  if (isFromBin(action)) return { kind: 'substitution', subType: FROM_BIN[action] };
  if (action === 'fill') return { kind: 'status', status: 'putOn' };
  if (action === 'penalty') return { kind: 'penalty' };
  if (action in STATUSES) return { kind: 'status', status: action as Status };
  if (action in SCORES) return { kind: 'score', scoreType: action as ScoreType };
  return { kind: 'missedKick', kickType: action.replace('missed-', '') as KickType };
}

export function actionOf(detail: Detail): Action {
  switch (detail.kind) {
    case 'substitution':
      return detail.subType;
    case 'status':
      return detail.status;
    case 'score':
      return detail.scoreType;
    case 'missedKick':
      return `missed-${detail.kickType}`;
    case 'penalty':
      return 'penalty';
  }
}

const IN_THE_BIN: Slot = {
  role: 'playerOffId',
  required: true,
  question: 'Who is replaced?',
  obstacle: ({ reason, gap, found }) => (reason === 'YC' && gap && !found ? null : 'is not in the sin bin'),
};

/** The players that the sheet asks for. `carded` is whoever has been picked for a card so far. */
export function slotsOfAction(action: Action, carded?: Standing): Slot[] {
  if (isFromBin(action)) return [IN_THE_BIN, enteringSlot('playerOnId', true)];
  const slots = slotsOf(detailOf(action));
  const leavesPlace = action === 'BC' && carded && isOn(carded);
  return leavesPlace ? [...slots, enteringSlot('playerOnId', false, 'Who fills the place?')] : slots;
}

/** The events that one Confirm records. */
export function partsOf(action: Action, cast: Cast): (Detail & Cast)[] {
  const { playerOffId, playerOnId } = cast;
  if (isFromBin(action)) {
    return [
      { ...detailOf('YCR'), playerOnId: playerOffId },
      { ...detailOf(action), ...cast },
    ];
  }
  if (action === 'BC' && playerOnId !== undefined) {
    return [
      { ...detailOf('BC'), playerOffId },
      { ...detailOf('putOn'), playerId: playerOnId, placeOfId: playerOffId },
    ];
  }
  return [{ ...detailOf(action), ...cast }];
}

export function fillsPlace(action: Action): boolean {
  return action === 'fill' || action === 'putOn' || (isCode(action) && !!CODES[action].fills);
}

/** The part that the player tapped takes in an action. */
export function roleOfSubject(action: Action, subject: Standing): Role {
  if (action === 'fill') return 'placeOfId';
  if (isFromBin(action)) return 'playerOffId';
  if (!isCode(action)) return 'playerId';
  const { card, fills, returnOf } = CODES[action];
  if (card || (isOn(subject) && !returnOf)) return 'playerOffId';
  return fills && subject.reason === fills ? 'placeOfId' : 'playerOnId';
}
