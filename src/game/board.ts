import { CODES, ruleOf } from '@/game/codes';
import type { Match } from '@/game/replay';
import { beneathCard, isOn, standInOf, type Standing, type Stint } from '@/game/standing';
import { STATUSES } from '@/game/statuses';
import { momentText } from '@/game/time';
import type { PlayerState, Side } from '@/game/types';
import { capitalised, codeOf, dotted, shirtText } from '@/game/wording';

/** A team with no starters is one whose line-up nobody is keeping, as a referee may choose. */
export function hasLineUp(match: Match, side: Side): boolean {
  return match.squads[side].some(({ stints }) => stints.some((stint) => stint.state === 'onField'));
}

/** The team's shirts and empty places in number order, and those due back whose place is not empty. */
export function onFieldOf(squad: Standing[]): { places: Standing[]; waiting: Standing[] } {
  return {
    places: squad.filter((standing) => isOn(standing) || standing.gap),
    waiting: squad.filter((standing) => standing.state === 'offTemp' && !standing.gap),
  };
}

/** Everyone who is off, in groups. With no line-up, nobody is known to be on the bench. */
export function offFieldOf(match: Match, side: Side): { title: string; standings: Standing[] }[] {
  const group = (title: string, ...states: PlayerState[]) => ({
    title,
    standings: match.squads[side].filter(({ state }) => states.includes(state)),
  });
  return [
    group('Due back', 'offTemp'),
    group('Replaced or out', 'offPermanent', 'injured'),
    group(hasLineUp(match, side) ? 'Bench' : 'Named so far', 'bench'),
  ].filter(({ standings }) => standings.length > 0);
}

/** The player whose place this one is keeping; the latest to leave it, if there are several. */
export function coveringFor(standing: Standing, squad: Standing[]): Standing | undefined {
  return squad.filter((other) => standInOf(other) === standing).sort((a, b) => b.leftAt - a.leftAt)[0];
}

function causeWords({ player, cause, reason }: Standing): string {
  if (!cause) return 'On the bench';
  if (cause.kind === 'status') return capitalised(STATUSES[cause.status].done);
  if (cause.alsoInjuredId === player.id) return capitalised(STATUSES.markInjured.done);
  if (reason === 'RC' && cause.subType === 'YC') return 'Second yellow, sent off';
  const { returnOf, words } = CODES[cause.subType];
  return returnOf ? 'Made way for a return' : words;
}

/** Why a player is off, since when, and who came on. */
export function absenceText(match: Match, standing: Standing): string {
  const { state, reason, cause, coveredBy, gap, found } = standing;
  if (!cause && !hasLineUp(match, standing.player.team)) return 'No line-up recorded';
  const beneath = beneathCard(standing);
  const stayedOff = ruleOf(beneath.reason).becomes === 'offTemp' && beneath.state !== 'offTemp';
  const replaced =
    coveredBy && (state === 'offTemp' ? standInOf(standing) : cause?.playerOffId !== undefined);
  return dotted(
    causeWords(standing) + (cause ? ` at ${momentText(match, cause)}` : ''),
    found?.reason && found.state !== 'bench' && `also off for ${found.reason}`,
    stayedOff && 'not returning',
    state === 'injured' && reason !== 'I' && reason !== 'INR' && 'injured',
    replaced && `${coveredBy.player.number} on`,
    gap && state !== 'offTemp' && 'place empty',
  );
}

/** A player as a screen reader names them: team and number first. */
export function playerLabel(match: Match, standing: Standing): string {
  const { player, reason } = standing;
  const covered = isOn(standing) && coveringFor(standing, match.squads[player.team]);
  const where = isOn(standing)
    ? `on field${covered ? ` for ${covered.player.number}` : ''}`
    : `off field, ${reason ? `${reason}, ` : ''}${absenceText(match, standing)}`;
  return [shirtText(match, player), player.name, where].filter(Boolean).join(', ');
}

function stintWords(
  match: Match,
  standing: Standing,
  { event, state, reason }: Stint,
  previous: Stint,
): string {
  if (!event) return '';
  if (event.kind === 'status') return STATUSES[event.status].done;
  const number = (id: number | undefined): number | undefined =>
    match.players.find((p) => p.id === id)?.number;
  const [off, on] = [number(event.playerOffId), number(event.playerOnId)];
  const code = codeOf(event);
  if (state === 'onField') return `on, ${code}${off ? `, for ${off}` : ''}`;
  if (event.alsoInjuredId === standing.player.id) return STATUSES.markInjured.done;
  if (event.playerOnId === standing.player.id) return 'out of the bin';
  const card = reason === 'RC' && code === 'YC' ? 'second yellow' : code;
  return previous.state === 'onField' ? `off, ${card}${on ? `, ${on} on` : ''}` : `${card}`;
}

/** A player's game in words, a line for each change. */
export function storyOf(match: Match, standing: Standing): string[] {
  return standing.stints.flatMap((stint, index) => {
    const previous = standing.stints[index - 1];
    if (!previous || !stint.event) return stint.state === 'onField' ? ['0:00 started'] : [];
    return [`${momentText(match, stint.event)} ${stintWords(match, standing, stint, previous)}`];
  });
}
