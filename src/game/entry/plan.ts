import { isCode } from '@/game/codes';
import { detailOf, fillsPlace, isCard, isPlay } from '@/game/entry/actions';
import { sceneOf, type Draft, type Shirts } from '@/game/entry/draft';
import { menusOf, type Menu } from '@/game/entry/menus';
import { outcomeOf, type Outcome } from '@/game/entry/outcome';
import { castingOf, pickersOf, type Picker } from '@/game/entry/pickers';
import { replay } from '@/game/replay';
import { SCORES } from '@/game/scoring';
import { laterOf } from '@/game/time';
import { ROLES, isMovement, type Game, type Moment } from '@/game/types';
import { detailWords, dotted } from '@/game/wording';

/** All that the entry sheet shows for a draft, and what Confirm would do. */
export type Plan = {
  title: string;
  moment: Moment;
  /** The team needs buttons of its own: no grid of shirts or tapped player settles it. */
  asksTeam: boolean;
  menus: Menu[];
  pickers: Picker[];
  outcome: Outcome;
};

/** An untouched time moves up to the chosen players' last movement, in case the clock was wound back past it. */
function momentFor(game: Game, draft: Draft, shirts: Shirts): Moment {
  const { action, team, frozen, setTime, editId } = draft;
  if (setTime) return setTime;
  if (editId !== null || isPlay(action)) return frozen.play;
  // Which places are empty depends on everyone's movements.
  const anyone = action && fillsPlace(action) && !shirts.playerOffId;
  const chosen: unknown[] = Object.values(shirts).filter(Boolean);
  const last = replay(game).steps.findLast(
    ({ event, cast, fault }) =>
      event.team === team &&
      isMovement(event) &&
      !fault &&
      (anyone || ROLES.some((role) => chosen.includes(cast[role]?.player.number))),
  );
  return laterOf(isCard(action) ? frozen.play : frozen.change, last?.event);
}

function titleOf({ action, queued }: Draft): string {
  if (!action) return queued ? 'Pre-load a substitution' : 'Substitution';
  const detail = detailOf(action);
  return dotted(
    isCode(action) && action,
    detailWords(detail),
    detail.kind === 'score' && `${SCORES[detail.scoreType].points} points`,
  );
}

/** The entry sheet as a pure function. The queue, edits and the replay script go through it too. */
export function planEntry(game: Game, draft: Draft): Plan {
  const scene = sceneOf(game, draft);
  const casting = draft.action ? castingOf(scene, draft, draft.action) : { slots: [], shirts: {} };
  const moment = momentFor(game, draft, casting.shirts);
  const choosingType = draft.expanded && !draft.subject;
  const showsBothTeams = casting.slots.some(({ open }) => open === 'anyShirt');
  return {
    title: titleOf(draft),
    moment,
    asksTeam: !draft.subject && (!showsBothTeams || (choosingType && draft.topic !== 'play')),
    menus: menusOf(scene, draft),
    pickers: choosingType ? [] : pickersOf(scene, draft, casting),
    outcome: outcomeOf(game, draft, casting, moment),
  };
}
