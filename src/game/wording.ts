import { CODES, ruleOf, type Code } from '@/game/codes';
import type { HeadCount } from '@/game/places';
import { needingFix, replay, type Facts, type Step } from '@/game/replay';
import { KICKS, SCORES } from '@/game/scoring';
import type { Fault } from '@/game/slots';
import { STATUSES } from '@/game/statuses';
import { clockText, momentText } from '@/game/time';
import type { Detail, GameEvent, Player, Score, Side } from '@/game/types';

export type Teams = Pick<Facts, 'homeTeam' | 'awayTeam'>;

export const SIDE_WORDS: Record<Side, string> = { home: 'Home', away: 'Away' };

export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalised(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function fullName(teams: Teams, side: Side): string {
  return side === 'home' ? teams.homeTeam : teams.awayTeam;
}

/** A team's name, or Home or Away where the first `letters` of the two names would not tell them apart. */
export function teamName(teams: Teams, side: Side, letters?: number): string {
  const start = (name: string): string => name.slice(0, letters).toLowerCase();
  return start(teams.homeTeam) === start(teams.awayTeam) ? SIDE_WORDS[side] : fullName(teams, side);
}

export function playerText(player: Player): string {
  return `${player.number} ${player.name}`.trim();
}

export function shirtText(teams: Teams, player: Player): string {
  return `${teamName(teams, player.team)} ${player.number}`;
}

export function scoreText({ home, away }: Score): string {
  return `${home}–${away}`;
}

export function countText({ on, short, over }: HeadCount, noun = 'on'): string {
  return dotted(`${on} ${noun}`, over > 0 ? `${over} too many` : short > 0 && `${short} short`);
}

export function detailWords(detail: Detail): string {
  switch (detail.kind) {
    case 'substitution':
      return CODES[detail.subType].words;
    case 'status':
      return STATUSES[detail.status].words;
    case 'score':
      return SCORES[detail.scoreType].words;
    case 'missedKick':
      return `Missed ${SCORES[KICKS[detail.kickType]].words.toLowerCase()}`;
    case 'penalty':
      return 'Penalty against';
  }
}

export function codeOf(event: GameEvent | null): Code | null {
  return event?.kind === 'substitution' ? event.subType : null;
}

/** The code that a step is shown with: a second yellow is a red. */
export function shownCode({ event, effects }: Step): Code | null {
  return effects.secondYellow ? 'RC' : codeOf(event);
}

export function stepWords({ event, effects }: Step): string {
  return effects.secondYellow ? 'Second yellow, red card' : detailWords(event);
}

/** Who an event is about and where they went: "2 off, 16 on", or a scorer's name. */
export function castText({ event, cast, effects, fault }: Step, name: (player: Player) => string): string {
  const { playerOffId: off, playerOnId: on, playerId: who, alsoInjuredId: injured } = cast;
  if (event.kind === 'penalty' || (event.kind === 'score' && event.scoreType === 'penaltyTry')) return '';
  if (event.kind === 'score' || event.kind === 'missedKick') return who ? name(who.player) : 'Unknown';
  const filling = effects.filled ? ` for ${effects.filled.player.number}` : '';
  if (event.kind === 'status')
    return who ? `${name(who.player)} ${STATUSES[event.status].done}${filling}` : '';
  const { card, returnOf } = ruleOf(event.subType);
  const leaving = off && name(off.player) + (card && !effects.left ? '' : ' off');
  const arrives = returnOf ? (effects.entered || fault ? 'back on' : 'out of the bin') : `on${filling}`;
  const entering = on && `${name(on.player)} ${arrives}`;
  const parts = returnOf
    ? [entering, leaving]
    : [leaving, entering, injured && `${name(injured.player)} injured too`];
  return parts.filter(Boolean).join(', ');
}

/** How long the player who left had been on. */
export function spellText({ effects: { left } }: Step): string | null {
  if (!left) return null;
  return clockText(left.spell) + (left.total > left.spell ? ` (${clockText(left.total)} in all)` : '');
}

/** An event in one line, for Undo, screen readers and lists of what needs fixing. */
export function stepText(facts: Facts, step: Step): string {
  const who = `${teamName(facts, step.event.team)} ${castText(step, playerText)}`.trim();
  return `${stepWords(step)}${step.event.kind === 'penalty' ? '' : ','} ${who}`;
}

export function faultText({ what, why }: Fault, time: string | null): string {
  return what + (time ? ` at ${time}` : '') + (why ? ` (${why})` : '');
}

export function brokenText(facts: Facts, step: Step): string {
  const cause = step.fault && faultText(step.fault, null);
  return `${momentText(facts, step.event)} ${stepText(facts, step)}: ${cause}`;
}

/** The events that a correction would make impossible, each with its cause. */
export function breaksOf(before: Facts, after: Facts): string[] {
  const already = new Set(needingFix(replay(before)).map(({ event }) => event.id));
  return needingFix(replay(after))
    .filter(({ event }) => !already.has(event.id))
    .map((step) => brokenText(after, step));
}

export function resultText({ homeTeam, awayTeam }: Teams, score: Score): string {
  return `${homeTeam} ${scoreText(score)} ${awayTeam}`;
}
