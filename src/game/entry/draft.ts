import type { Action } from '@/game/entry/actions';
import { splitLog } from '@/game/log';
import { replay, type Match } from '@/game/replay';
import { compareMoments } from '@/game/time';
import type { Game, GameEvent, Moment, Role, Side } from '@/game/types';

/** Shirt numbers by role, so that a pick can be someone in no squad yet. `null` is Nobody or Unknown. */
export type Shirts = Partial<Record<Role, number | null>>;

/** What the user has picked so far in the entry sheet. */
export type Draft = {
  /** Which actions the sheet offers: a player's own, scores and kicks, cards, or every code. */
  topic: 'player' | 'play' | 'card' | 'change';
  /** Bound for the pre-load queue instead of the log. */
  queued: boolean;
  editId: number | null;
  openedAt: number;
  /** The phone's time at the latest pick, against which a time that the user sets is checked. */
  touchedAt: number;
  /** The clock when the sheet opened. At half time, play belongs to the first half and changes to the second. */
  frozen: { play: Moment; change: Moment };
  setTime: Moment | null;
  team: Side | null;
  /** The player who was tapped, and the part that they take in the chosen action. */
  subject: { shirt: number; role: Role | null } | null;
  action: Action | null;
  shirts: Shirts;
  /** A number being typed in. */
  typed: { role: Role; text: string } | null;
  /** Every action is showing, not just the usual ones. */
  expanded: boolean;
  /** What "+ Another" has just recorded. */
  recorded: string | null;
};

/** The event that filled a blue card's place at once. One Confirm records the two, so they are edited as one. */
export function fillOf(game: Game, cardId: number | null): GameEvent | null {
  const index = game.events.findIndex(({ id }) => id === cardId);
  const [card, next] = [game.events[index], game.events[index + 1]];
  if (card?.kind !== 'substitution' || card.subType !== 'BC' || next?.kind !== 'status') return null;
  const atOnce = next.placeOfId === card.playerOffId && compareMoments(next, card) === 0;
  return atOnce && replay(game).steps[index]?.effects.left ? next : null;
}

/** The log either side of a draft at this moment, without whatever the draft replaces. */
export function logAround(game: Game, { editId }: Draft, moment: Moment): [GameEvent[], GameEvent[]] {
  const fill = fillOf(game, editId);
  return splitLog(
    game.events.filter((event) => event !== fill),
    moment,
    editId ?? game.nextId,
  );
}

/** The game as the sheet should offer it: as it stands now, or as it stood at an edited or set time. */
export function sceneOf(game: Game, draft: Draft): Match {
  const { editId, setTime, frozen } = draft;
  if (editId === null && !setTime) return replay(game);
  const [events] = logAround(game, draft, setTime ?? frozen.play);
  return replay({ ...game, events });
}
