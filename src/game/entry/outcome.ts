import { timeFault } from '@/game/clock';
import { isCode } from '@/game/codes';
import { partsOf, type Action } from '@/game/entry/actions';
import { logAround, type Draft, type Shirts } from '@/game/entry/draft';
import type { Casting } from '@/game/entry/pickers';
import { notesOf, sentenceOf } from '@/game/entry/sentence';
import { LIMITS, parseShirt } from '@/game/input';
import { replay } from '@/game/replay';
import { currentPeriod, momentText, periodEnd } from '@/game/time';
import { ROLES, type Cast, type Game, type Moment, type Player, type Side } from '@/game/types';
import { breaksOf, faultText, stepText } from '@/game/wording';

export const QUEUE_FULL = `Maximum ${LIMITS.queue} pre-loaded substitutions`;

export type Ready = {
  status: 'ready';
  text: string;
  notes: string[];
  /** The game once Confirm is tapped. */
  game: Game;
  /** What was done, for Undo to name. */
  words: string;
  /** Later events that this makes impossible. */
  breaks: string[];
};

export type Outcome = Ready | { status: 'incomplete' | 'refused'; text: string };

const refused = (text: string): Outcome => ({ status: 'refused', text });

/** Turns shirts into player ids. A number in no squad joins its team's bench. */
function enlist(game: Game, team: Side, shirts: Shirts): { game: Game; cast: Cast; joined: Player[] } {
  const cast: Cast = {};
  const joined: Player[] = [];
  for (const role of ROLES) {
    const number = shirts[role];
    if (!number) continue;
    let player = [...game.players, ...joined].find((p) => p.team === team && p.number === number);
    if (!player) {
      player = { id: game.nextId + joined.length, team, number, name: '', starter: false };
      joined.push(player);
    }
    cast[role] = player.id;
  }
  if (joined.length === 0) return { game, cast, joined };
  return {
    game: { ...game, players: [...game.players, ...joined], nextId: game.nextId + joined.length },
    cast,
    joined,
  };
}

function record(
  before: Game,
  draft: Draft,
  action: Action,
  team: Side,
  shirts: Shirts,
  moment: Moment,
): Outcome {
  const { game, cast, joined } = enlist(before, team, shirts);
  let { nextId } = game;
  const added = partsOf(action, cast).map((part, index) => ({
    id: index === 0 && draft.editId !== null ? draft.editId : nextId++,
    team,
    ...moment,
    createdAt: draft.openedAt,
    ...part,
  }));
  const [earlier, later] = logAround(game, draft, moment);
  const after = { ...game, nextId, events: [...earlier, ...added, ...later] };
  if (after.events.length > LIMITS.events) {
    return refused(`A game holds at most ${LIMITS.events} events. Delete one to add another.`);
  }

  const then = replay(later.length > 0 ? { ...after, events: [...earlier, ...added] } : after);
  const steps = then.steps.slice(earlier.length);
  const fault = steps.find((step) => step.fault)?.fault;
  if (fault) return refused(faultText(fault, draft.queued ? null : momentText(game, moment)));

  const ready = {
    status: 'ready',
    text: sentenceOf(then, steps, replay(after).score),
    notes: notesOf(then, steps, joined),
    words: steps.map((step) => stepText(then, step)).join('; '),
  } as const;
  if (!draft.queued || !isCode(action)) return { ...ready, game: after, breaks: breaksOf(before, after) };
  if (game.queue.length >= LIMITS.queue) return refused(QUEUE_FULL);
  const queue = [...game.queue, { id: game.nextId, team, subType: action, ...cast }];
  return { ...ready, game: { ...game, queue, nextId: game.nextId + 1 }, breaks: [] };
}

/** What Confirm would do with these picks, what is still missing, or why it is impossible. */
export function outcomeOf(game: Game, draft: Draft, { slots, shirts }: Casting, moment: Moment): Outcome {
  const { action, team, typed, setTime } = draft;
  // A whistle undone while the sheet is open can leave its frozen time outside the game.
  const stranded =
    moment.period > currentPeriod(game) || moment.gameTimeSeconds > periodEnd(game, moment.period);
  const badTime = (setTime || stranded) && timeFault(game, moment, draft.touchedAt);
  if (badTime) return refused(badTime);
  if (!action) return { status: 'incomplete', text: 'Choose what happened' };
  const badNumber = typed?.text.trim() && parseShirt(typed.text).error;
  if (badNumber) return refused(badNumber);
  const missing = slots.find(({ role }) => shirts[role] === undefined);
  if (missing || !team) return { status: 'incomplete', text: missing?.question ?? 'Which team?' };
  return record(game, draft, action, team, shirts, moment);
}
