import { hasLineUp } from '@/game/board';
import { CODES, ruleOf } from '@/game/codes';
import type { Match, Step } from '@/game/replay';
import { isOn } from '@/game/standing';
import { clockText } from '@/game/time';
import { isMovement, type Player, type Score } from '@/game/types';
import {
  castText,
  codeOf,
  countText,
  dotted,
  playerText,
  scoreText,
  stepText,
  stepWords,
  teamName,
} from '@/game/wording';

/** What Confirm will record. `then` is the game just after these steps; `score` is the score after the whole log. */
export function sentenceOf(then: Match, steps: Step[], score: Score): string {
  const last = steps.at(-1);
  if (!last) return '';
  const { event } = last;
  if (!isMovement(event)) return dotted(stepText(then, last), event.kind === 'score' && scoreText(score));
  const told = steps.filter((step) => step === last || codeOf(step.event) !== 'YCR');
  const coded = told.find((step) => codeOf(step.event));
  return dotted(
    `${teamName(then, event.team)} ${told.map((step) => castText(step, playerText)).join(', ')}`,
    coded && stepWords(coded) + (told.length < steps.length ? ' from the bin' : ''),
    hasLineUp(then, event.team) && countText(then.counts[event.team], 'on field'),
  );
}

/** What the user might not expect of it. */
export function notesOf(then: Match, steps: Step[], joined: Player[]): string[] {
  const notes = steps.flatMap(({ event, cast, effects }) => {
    const lineUp = hasLineUp(then, event.team);
    const mover = cast.playerOnId ?? cast.playerId ?? cast.playerOffId;
    const shirt = mover?.player.number;
    const { recalled, unserved, idle, left, filled } = effects;
    const code = codeOf(event);
    const absent = isMovement(event) ? ruleOf(code).card && !left : mover && !isOn(mover);
    const sanction = !ruleOf(code).fills && filled?.reason && CODES[filled.reason].sanction && filled.reason;
    return [
      recalled && `${shirt} was replaced earlier and is made available again.`,
      unserved && `${shirt} has ${clockText(unserved)} left to serve.`,
      idle ? `${shirt} is already out of the game.` : absent && lineUp && `${shirt} is not on the field.`,
      sanction &&
        `This fills the place of ${filled.player.number}, who is off: ${CODES[sanction].words.toLowerCase()}.`,
      event.kind === 'status' && mover?.barred && `${shirt} cannot come back on in this game.`,
    ];
  });
  const joining = joined.map(({ team, number }) => hasLineUp(then, team) && `${number} joins the squad.`);
  return [...notes, ...joining].filter((note) => typeof note === 'string');
}
