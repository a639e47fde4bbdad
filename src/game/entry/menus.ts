import { CODES, CODE_LIST, isCode, returnCodeFor, type Code } from '@/game/codes';
import {
  FROM_BIN,
  MISSES,
  PLAY_ACTIONS,
  detailOf,
  isFromBin,
  roleOfSubject,
  slotsOfAction,
  type Action,
} from '@/game/entry/actions';
import type { Draft } from '@/game/entry/draft';
import { wearing, type Match } from '@/game/replay';
import { KICKS, KICK_TYPES, SCORES } from '@/game/scoring';
import { placesFor } from '@/game/slots';
import { isOn, type Standing } from '@/game/standing';
import { STATUS_LIST } from '@/game/statuses';
import { detailWords } from '@/game/wording';

export type Option = {
  action: Action;
  code: Code | null;
  words: string;
  /** The full name, for a screen reader. */
  label: string;
  enabled: boolean;
  selected: boolean;
};

/** A group of actions to choose from. `more` says that further ones are folded away. */
export type Menu = { question: string; options: Option[]; more: boolean };

const CARDS: Action[] = ['YC', 'RC', 'BC'];
const COVER: Action[] = ['T', 'I', 'B', 'HIA'];
const RARE_COVER: Action[] = ['SBF', 'NP', 'RCR'];

function option(action: Action, draft: Draft, words?: string): Option {
  const code = isCode(action) ? action : isFromBin(action) ? FROM_BIN[action] : null;
  const full = detailWords(detailOf(action));
  return {
    action,
    code,
    words: words ?? (code ? CODES[code].short : full),
    label: code ? `${code}, ${full}` : (words ?? full),
    enabled: true,
    selected: action === draft.action,
  };
}

/** Whether the team has someone for every part that the action needs. */
function canBeCast(action: Action, squad: Standing[]): boolean {
  if (action === 'RCR' && !squad.some(isOn) && placesFor(action, squad).length === 0) return false;
  return slotsOfAction(action).every(
    ({ required, open, obstacle }) => !required || open || squad.some((standing) => !obstacle(standing)),
  );
}

/** The usual actions for a player, then the rare ones. */
function candidatesFor(standing: Standing): [Action[], Action[]] {
  if (isOn(standing)) {
    return [
      ['T', 'I', 'INR', 'B', 'HIA', 'BC', 'YC', 'RC'],
      ['SBF', 'NP', 'NUS', 'RCR', 'takeOff'],
    ];
  }
  const back = standing.state === 'offTemp' && returnCodeFor(standing.reason);
  if (back) {
    const fill: Action[] = standing.reason === 'YC' ? [] : ['fill'];
    return [
      [back, 'notReturning', ...fill, 'toBench', 'bin-T', 'bin-I', ...CARDS],
      ['putOn', ...COVER, ...RARE_COVER],
    ];
  }
  if (standing.reason === 'RC') return [['RCR', ...CARDS], []];
  return [['fill', ...COVER, 'putOn', 'makeAvailable', 'markInjured', ...CARDS], RARE_COVER];
}

function playerMenu(draft: Draft, standing: Standing, squad: Standing[]): Menu {
  const offer = (actions: Action[]): Option[] =>
    actions.flatMap((action) => {
      const role = roleOfSubject(action, standing);
      const slot = slotsOfAction(action).find((candidate) => candidate.role === role);
      const fits = role === 'placeOfId' ? standing.gap : slot && !slot.obstacle(standing);
      if (!fits || !canBeCast(action, squad)) return [];
      const entering = role === 'playerOnId' && isCode(action) ? CODES[action].entering : undefined;
      const base = option(action, draft, action === 'fill' ? 'Fill the place' : entering);
      const selected = base.selected && draft.subject?.role === role;
      if (!isFromBin(action)) return [{ ...base, selected }];
      return [{ ...base, selected, words: `Replaced: ${base.words.toLowerCase()}` }];
    });
  const [usual = [], rare = []] = candidatesFor(standing).map(offer);
  const all = draft.expanded || rare.some(({ selected }) => selected);
  const { number } = standing.player;
  return {
    question: isOn(standing) ? `Why is ${number} going off?` : `What happens to ${number}?`,
    options: all ? [...usual, ...rare] : usual,
    more: !all && rare.length > 0,
  };
}

function kickMenus(draft: Draft): Menu[] {
  const kickType = KICK_TYPES.find(
    (type) => draft.action === KICKS[type] || draft.action === `missed-${type}`,
  );
  if (!kickType) return [];
  const outcomes = [option(KICKS[kickType], draft, 'Scored'), option(`missed-${kickType}`, draft, 'Missed')];
  const outcome = { question: '', options: outcomes, more: false };
  if (!MISSES.some((miss) => miss === draft.action)) return [outcome];
  const kinds = KICK_TYPES.map((type) => option(`missed-${type}`, draft, SCORES[KICKS[type]].words));
  return [outcome, { question: 'Which kick?', options: kinds, more: false }];
}

export function menusOf(scene: Match, draft: Draft): Menu[] {
  const squad = draft.team ? scene.squads[draft.team] : [];
  const subject = draft.team && wearing(scene, draft.team, draft.subject?.shirt);
  if (subject) return [playerMenu(draft, subject, squad)];

  const list = (question: string, actions: readonly Action[]): Menu[] => {
    const options = actions.map((action) => ({
      ...option(action, draft),
      enabled: canBeCast(action, squad),
    }));
    return [{ question, options, more: false }];
  };
  const unfolded = draft.expanded || !draft.action;
  if (draft.topic === 'play') return unfolded ? list('What happened?', PLAY_ACTIONS) : kickMenus(draft);
  if (!unfolded) return draft.topic === 'card' ? list('', CARDS) : [];
  return list('What kind of change?', draft.editId === null ? CODE_LIST : [...CODE_LIST, ...STATUS_LIST]);
}
