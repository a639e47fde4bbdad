import { lastPlay, presentOf } from '@/game/clock';
import { actionOf, isCard, type Action, type PlayAction } from '@/game/entry/actions';
import { fillOf, sceneOf, type Draft, type Shirts } from '@/game/entry/draft';
import { awaitsConversion, likeliestAction } from '@/game/entry/likeliest';
import { applyPick } from '@/game/entry/pick';
import { replay, wearing } from '@/game/replay';
import { momentOf } from '@/game/time';
import {
  ROLES,
  isMovement,
  type Cast,
  type Game,
  type GameEvent,
  type PendingSub,
  type Side,
} from '@/game/types';

/** What was tapped to open the entry sheet. */
export type Opening =
  | { from: 'play'; action: PlayAction | 'missed' }
  | { from: 'card' }
  | { from: 'change' | 'queue'; team: Side }
  | { from: 'player' | 'place' | 'reason'; team: Side; shirt: number }
  | { from: 'event'; id: number };

function blank(game: Game, now: number, topic: Draft['topic']): Draft {
  const present = presentOf(game, now);
  const play = lastPlay(game, present);
  return {
    topic,
    queued: false,
    editId: null,
    openedAt: now,
    touchedAt: now,
    frozen: { play, change: present.ended === 1 ? present.moment : play },
    setTime: null,
    team: null,
    subject: null,
    action: null,
    shirts: {},
    typed: null,
    expanded: false,
    recorded: null,
  };
}

function shirtsOf(game: Game, cast: Cast): Shirts {
  return Object.fromEntries(
    ROLES.map((role) => [role, game.players.find((player) => player.id === cast[role])?.number ?? null]),
  );
}

function editing(game: Game, event: GameEvent, now: number): Draft {
  const action = actionOf(event);
  const moment = momentOf(event);
  return {
    ...blank(game, now, isCard(action) ? 'card' : isMovement(event) ? 'change' : 'play'),
    editId: event.id,
    openedAt: event.createdAt,
    frozen: { play: moment, change: moment },
    team: event.team,
    action,
    shirts: shirtsOf(game, { playerOnId: fillOf(game, event.id)?.playerId, ...event }),
  };
}

/** The event that "Change reason" corrects: the one that took this player off, unless it was another's return. */
export function reasonEvent(game: Game, team: Side, shirt: number): GameEvent | null {
  const standing = wearing(replay(game), team, shirt);
  const cause = standing?.state === 'onField' ? null : standing?.cause;
  if (!standing || !cause) return null;
  if (cause.kind === 'status') return cause.status === 'takeOff' ? cause : null;
  return cause.playerOffId === standing.player.id && standing.state !== 'bench' ? cause : null;
}

export function openDraft(game: Game, opening: Opening, now: number): Draft | null {
  const choose = (draft: Draft, action: Action | null): Draft =>
    action ? applyPick(game, draft, { action }, now) : draft;

  switch (opening.from) {
    case 'play': {
      const miss = awaitsConversion(replay(game)) ? 'missed-conversion' : 'missed-penalty';
      return choose(blank(game, now, 'play'), opening.action === 'missed' ? miss : opening.action);
    }
    case 'card':
      return choose(blank(game, now, 'card'), 'YC');
    case 'change':
      return { ...blank(game, now, 'change'), team: opening.team };
    case 'queue':
      return choose({ ...blank(game, now, 'change'), team: opening.team, queued: true }, 'T');
    case 'player':
    case 'place': {
      const { team, shirt } = opening;
      const draft: Draft = { ...blank(game, now, 'player'), team, subject: { shirt, role: null } };
      const scene = sceneOf(game, draft);
      const standing = wearing(scene, team, shirt);
      return standing ? choose(draft, likeliestAction(scene, standing, opening.from === 'place')) : null;
    }
    case 'reason': {
      const event = reasonEvent(game, opening.team, opening.shirt);
      if (!event) return null;
      const role = event.kind === 'status' ? 'playerId' : 'playerOffId';
      return { ...editing(game, event, now), topic: 'player', subject: { shirt: opening.shirt, role } };
    }
    case 'event': {
      const event = game.events.find(({ id }) => id === opening.id);
      return event ? editing(game, event, now) : null;
    }
  }
}

/** A pre-loaded change as a draft at the current clock. */
export function queuedDraft(game: Game, pending: PendingSub, now: number): Draft {
  const { team, subType: action } = pending;
  return { ...blank(game, now, 'change'), team, action, shirts: shirtsOf(game, pending) };
}

/** The next change at the same stoppage. After a card it could be anything, so no type is chosen. */
export function nextDraft(draft: Draft, recorded: string): Draft {
  const action = isCard(draft.action) ? null : 'T';
  const afterEdit = { editId: null, openedAt: draft.touchedAt, setTime: draft.setTime ?? draft.frozen.play };
  return {
    ...draft,
    ...(draft.editId === null ? {} : afterEdit),
    topic: 'change',
    subject: null,
    action,
    shirts: {},
    typed: null,
    expanded: false,
    recorded,
  };
}

/** Keeps a draft on the same player when their number is changed from inside the sheet. */
export function renumbered(draft: Draft, from: number, to: number): Draft {
  const swap = <T>(shirt: T): T | number => (shirt === from ? to : shirt);
  return {
    ...draft,
    subject: draft.subject && { ...draft.subject, shirt: swap(draft.subject.shirt) },
    shirts: Object.fromEntries(Object.entries(draft.shirts).map(([role, shirt]) => [role, swap(shirt)])),
  };
}
