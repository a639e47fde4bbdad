import { returnCodeFor, ruleOf } from '@/game/codes';
import { actionOf, type Action } from '@/game/entry/actions';
import { isOpenPlace } from '@/game/places';
import type { Match } from '@/game/replay';
import { isDueBack, isOn, type Standing } from '@/game/standing';
import type { GameEvent, Side } from '@/game/types';

/** What the user most likely means by tapping this player, or the place that they left empty. */
export function likeliestAction(match: Match, standing: Standing, byPlace: boolean): Action | null {
  const { state, reason, gap, found, barred, player } = standing;
  if (isOn(standing)) return match.counts[player.team].over > 0 ? 'takeOff' : 'T';
  if (state === 'offTemp') {
    // A stand-in whose place has gone back to its owner would make one too many by returning.
    const placeless = !gap && !found && (ruleOf(reason).card || !standing.coveredBy);
    return placeless ? 'toBench' : (returnCodeFor(reason) ?? null);
  }
  if (gap && (byPlace || state !== 'bench')) return reason === 'RC' ? 'RCR' : 'fill';
  if (barred) return null;
  if (state === 'injured') return 'makeAvailable';
  const squad = match.squads[player.team];
  const placeWaits = squad.some((other) => isOpenPlace(other) && !isDueBack(other));
  return placeWaits || !squad.some(isOn) ? 'putOn' : 'T';
}

const PLACE_KICKS: Action[] = ['conversion', 'penaltyGoal', 'missed-conversion', 'missed-penalty'];

const is = (event: GameEvent, actions: Action[]): boolean => actions.includes(actionOf(event));

export function awaitsConversion({ events }: Match): boolean {
  const latest = events.findLast((event) => event.kind === 'score' || event.kind === 'missedKick');
  return !!latest && is(latest, ['try']);
}

/** The team that scored the last try, and its last kicker unless they are known to be off the field. */
export function likeliestConverter(match: Match): { team: Side; shirt: number | null } | null {
  const team = match.events.findLast((event) => is(event, ['try']))?.team;
  if (!team) return null;
  const kick = match.steps.findLast(
    ({ event, cast }) => event.team === team && cast.playerId && is(event, PLACE_KICKS),
  );
  const kicker = kick?.cast.playerId;
  // A kicker who never left the bench came on without it being logged.
  const playing = kicker && (isOn(kicker) || (kicker.state === 'bench' && kicker.leftAt < 0));
  return { team, shirt: playing ? kicker.player.number : null };
}
