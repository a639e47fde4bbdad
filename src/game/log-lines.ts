import type { Code } from '@/game/codes';
import type { Match, Step } from '@/game/replay';
import { scoreAfter } from '@/game/summary';
import { clockText, momentText } from '@/game/time';
import { PERIODS, isMovement } from '@/game/types';
import { WHISTLE_WORDS, type WhistledPeriod } from '@/game/whistles';
import {
  castText,
  dotted,
  faultText,
  playerText,
  scoreText,
  shownCode,
  spellText,
  stepText,
  stepWords,
  teamName,
} from '@/game/wording';

export type LogItem = Step | { period: WhistledPeriod; text: string };

/** Every event, with each whistle after the events of its period. */
export function logOf(match: Match): LogItem[] {
  return PERIODS.flatMap((period): LogItem[] => {
    const steps = match.steps.filter(({ event }) => event.period === period);
    const whistle = match.whistles[period - 1];
    if (whistle === undefined || period === 3) return steps;
    const text = dotted(
      `${WHISTLE_WORDS[period]} at ${clockText(whistle)}`,
      scoreText(scoreAfter(match, period)),
    );
    return [...steps, { period, text }];
  });
}

/** An event as a row of the log. `label` says it all for a screen reader. */
export type LogLine = {
  time: string;
  code: Code | null;
  title: string;
  detail: string;
  fault: string | null;
  label: string;
};

export function logLine(match: Match, step: Step): LogLine {
  const { event, effects } = step;
  const code = shownCode(step);
  const spell = effects.left && `on field ${spellText(step)}`;
  const score = event.kind === 'score' && scoreText(step.score);
  const fault = step.fault && `Needs fixing: ${faultText(step.fault, null)}`;
  const text = isMovement(event)
    ? {
        title: castText(step, ({ number }) => String(number)),
        detail: dotted(
          code && (!spell || effects.secondYellow) && stepWords(step),
          spell,
          effects.recalled && 'replaced earlier',
        ),
      }
    : {
        title: dotted(stepWords(step), score),
        detail: castText(step, playerText) || teamName(match, event.team),
      };
  const label = dotted(`${momentText(match, event)} ${stepText(match, step)}`, score, spell, fault);
  return { ...text, time: clockText(event.gameTimeSeconds), code, fault, label };
}
