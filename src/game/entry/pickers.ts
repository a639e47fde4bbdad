import { hasLineUp } from '@/game/board';
import { isCode, ruleOf } from '@/game/codes';
import { fillsPlace, isPlay, slotsOfAction, type Action } from '@/game/entry/actions';
import type { Draft, Shirts } from '@/game/entry/draft';
import { wearing, type Match } from '@/game/replay';
import { placesFor, type Slot } from '@/game/slots';
import { FIFTEENS, SEVENS } from '@/game/squads';
import { isOn, standInOf, wasReplaced } from '@/game/standing';
import { SIDES, type Role, type Side } from '@/game/types';
import { teamName } from '@/game/wording';

/** The parts that an action needs, and who has each: picked, defaulted, or `undefined` if still to be picked. */
export type Casting = { slots: Slot[]; shirts: Shirts };

export function castingOf(scene: Match, draft: Draft, action: Action): Casting {
  const { team } = draft;
  const squad = team ? scene.squads[team] : [];
  const standingOf = (shirt: number | null | undefined) => (team ? wearing(scene, team, shirt) : undefined);
  const { returnOf, fills } = ruleOf(isCode(action) ? action : null);
  const noPlace = isCode(action) && fills && placesFor(action, squad).length === 0;
  const slots = slotsOfAction(action, standingOf(draft.shirts.playerOffId)).map((slot) =>
    noPlace ? { ...slot, required: true } : slot,
  );

  const shirts: Shirts = fillsPlace(action) ? { placeOfId: draft.shirts.placeOfId } : {};
  const fallback = ({ role, required, obstacle }: Slot): number | null | undefined => {
    if (isPlay(action) || draft.typed?.role === role) return undefined;
    if (returnOf && role === 'playerOnId') {
      const due = squad.filter((standing) => !obstacle(standing));
      return due.length === 1 ? due[0]?.player.number : undefined;
    }
    const returning = returnOf && standingOf(shirts.playerOnId);
    return required ? undefined : ((returning && standInOf(returning)?.player.number) ?? null);
  };
  for (const slot of slots) {
    const picked = draft.shirts[slot.role];
    shirts[slot.role] = picked === undefined || (picked === null && slot.required) ? fallback(slot) : picked;
  }
  return { slots, shirts };
}

/** `dueBack` marks a player who could come on, but is off for blood, an HIA or a bin. */
export type ShirtChoice = { shirt: number; name: string; dueBack: boolean };

/** A grid of shirts for one part and one team. */
export type Picker = {
  role: Role;
  team: Side;
  question: string;
  choices: ShirtChoice[];
  replacedEarlier: ShirtChoice[];
  selected: number | null | undefined;
  /** The button for leaving the part empty, and the one for typing a number. */
  none: string | null;
  other: string | null;
  typed: string | null;
};

/** Who is likely to get a score or a card. With no line-up, that is anyone in the usual shirts. */
function likelyShirts(scene: Match, team: Side, forCard: boolean): number[] {
  const squad = scene.squads[team];
  if (hasLineUp(scene, team)) {
    return squad.filter((s) => isOn(s) || (forCard && s.reason === 'YC')).map((s) => s.player.number);
  }
  const usual = Array.from(
    { length: (scene.halfLength === 7 ? SEVENS : FIFTEENS).size },
    (_, index) => index + 1,
  );
  return [...usual, ...squad.map((s) => s.player.number)];
}

function pickerFor(scene: Match, draft: Draft, slot: Slot, team: Side, shirts: Shirts): Picker {
  const { role, required, open, obstacle } = slot;
  const mine = team === draft.team;
  const selected = mine ? shirts[role] : undefined;
  const typed = mine && draft.typed?.role === role ? draft.typed.text : null;
  const able = scene.squads[team].filter((s) => !obstacle(s) && s.player.number !== draft.subject?.shirt);
  const recalled = open === 'newcomer' ? able.filter(wasReplaced).map((s) => s.player.number) : [];
  const offered =
    open === 'anyShirt' ? likelyShirts(scene, team, required) : able.map((s) => s.player.number);
  // A pick stays in view even when a change of time has made it impossible.
  const shown = new Set(selected && typed === null ? [...offered, selected] : offered);
  const choices = [...shown]
    .sort((a, b) => a - b)
    .map((shirt) => {
      const standing = wearing(scene, team, shirt);
      return {
        shirt,
        name: standing?.player.name ?? '',
        dueBack: open === 'newcomer' && standing?.state === 'offTemp',
      };
    });
  return {
    role,
    team,
    question: open === 'anyShirt' ? teamName(scene, team) : slot.question,
    choices: choices.filter(({ shirt }) => !recalled.includes(shirt)),
    replacedEarlier: choices.filter(({ shirt }) => recalled.includes(shirt)),
    selected,
    none: required ? null : open === 'anyShirt' ? 'Unknown' : 'Nobody',
    other: open ? (open === 'anyShirt' ? 'Other' : 'Add number') : null,
    typed,
  };
}

export function pickersOf(scene: Match, draft: Draft, { slots, shirts }: Casting): Picker[] {
  return slots
    .filter(({ role }) => role !== draft.subject?.role)
    .flatMap((slot) =>
      SIDES.filter((team) => slot.open === 'anyShirt' || team === draft.team).map((team) =>
        pickerFor(scene, draft, slot, team, shirts),
      ),
    )
    .filter(({ choices, other }) => choices.length > 0 || other);
}
