import { isPlay, roleOfSubject, slotsOfAction, type Action } from '@/game/entry/actions';
import { sceneOf, type Draft, type Shirts } from '@/game/entry/draft';
import { likeliestConverter } from '@/game/entry/likeliest';
import { parseShirt } from '@/game/input';
import { wearing, type Match } from '@/game/replay';
import type { Game, Moment, Role, Side } from '@/game/types';

/** One tap or keystroke in the entry sheet. */
export type EntryPick =
  | { action: Action }
  | { expanded: true }
  | { time: Moment }
  | { team: Side; role: Role; shirt: number | null }
  | { team: Side; role: Role; text: string }
  | { team: Side };

/** Keeps the picks that still make sense for the new action. */
function withAction(scene: Match, draft: Draft, action: Action): Draft {
  const { team, subject } = draft;
  const standingOf = (shirt: number | null | undefined) => (team ? wearing(scene, team, shirt) : undefined);
  const shirts: Shirts = {};
  for (const { role, obstacle } of slotsOfAction(
    action,
    standingOf(subject?.shirt ?? draft.shirts.playerOffId),
  )) {
    const shirt = draft.shirts[role];
    const standing = standingOf(shirt);
    const fits =
      shirt === null ? isPlay(action) : shirt !== subject?.shirt && !(standing && obstacle(standing));
    if (fits && shirt !== undefined) shirts[role] = shirt;
  }
  const tapped = standingOf(subject?.shirt);
  const role = tapped ? roleOfSubject(action, tapped) : null;
  if (subject && role) shirts[role] = subject.shirt;

  const converter =
    !team && (action === 'conversion' || action === 'missed-conversion') && likeliestConverter(scene);
  return {
    ...draft,
    ...(converter ? { team: converter.team, shirts: { playerId: converter.shirt } } : { shirts }),
    action,
    subject: subject && { ...subject, role },
    typed: draft.typed && draft.typed.role in shirts ? draft.typed : null,
    expanded: draft.expanded && draft.topic === 'player',
  };
}

export function applyPick(game: Game, before: Draft, pick: EntryPick, now: number): Draft {
  const draft = { ...before, touchedAt: now };
  if ('action' in pick) return withAction(sceneOf(game, draft), draft, pick.action);
  if ('expanded' in pick) return { ...draft, expanded: true };
  if ('time' in pick) return { ...draft, setTime: pick.time };

  const { team } = pick;
  const shirts = team === draft.team ? draft.shirts : {};
  if (!('role' in pick)) return { ...draft, team, shirts, typed: team === draft.team ? draft.typed : null };
  const { role } = pick;
  if ('shirt' in pick) {
    const typed = team === draft.team && draft.typed?.role !== role ? draft.typed : null;
    return { ...draft, team, shirts: { ...shirts, [role]: pick.shirt }, typed };
  }
  const { text } = pick;
  return { ...draft, team, shirts: { ...shirts, [role]: parseShirt(text).value }, typed: { role, text } };
}
