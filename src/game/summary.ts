import { absenceText, hasLineUp } from '@/game/board';
import { ruleOf, type Code } from '@/game/codes';
import { dayText } from '@/game/dates';
import { endOf } from '@/game/finish';
import { replay, type Match, type Step } from '@/game/replay';
import { SCORES, SCORE_TYPES } from '@/game/scoring';
import { isOn, secondsOnField, spellsOf, type Spell, type Standing } from '@/game/standing';
import { addedBefore, clockText, momentText, nominalEnd, playedAt } from '@/game/time';
import { SIDES, isMovement, type Game, type Moment, type Player, type Score, type Side } from '@/game/types';
import {
  castText,
  codeOf,
  dotted,
  playerText,
  scoreText,
  shownCode,
  spellText,
  stepWords,
  teamName,
} from '@/game/wording';

export type SummaryRow = {
  time?: string;
  code?: Code | null;
  who: string;
  detail: string;
  value?: string;
  spells?: Spell[];
};

export type SummarySection = {
  title: string;
  note?: string;
  /** What the `value` of each row is. */
  unit?: string;
  rows: SummaryRow[];
};

/** The figures that Save, Review and the PDF all show. */
export type Summary = {
  homeTeam: string;
  awayTeam: string;
  date: string;
  score: Score;
  /** The half-time score and when the game ended. */
  result: string;
  end: Moment;
  played: number;
  /** The played second at which the first half ended. */
  halfTime: number | null;
  sections: SummarySection[];
  notes: string;
};

export function scoreAfter(match: Match, period: number): Score {
  return match.steps.findLast(({ event }) => event.period <= period)?.score ?? { home: 0, away: 0 };
}

export function halfTimeOf(match: Match): number | null {
  return match.whistles.length > 0 ? playedAt(match, { period: 2, gameTimeSeconds: 0 }) : null;
}

/** A bare shirt number could be taken for the points or minutes beside it. */
const rowName = (player: Player): string => (player.name ? playerText(player) : `No. ${player.number}`);

function scorers(match: Match, side: Side): SummarySection {
  const tally = new Map<string, Step[]>();
  for (const step of match.steps) {
    if (step.event.kind !== 'score' || step.event.team !== side) continue;
    const who = castText(step, rowName) || SCORES.penaltyTry.words;
    tally.set(who, [...(tally.get(who) ?? []), step]);
  }
  const rows = [...tally].map(([who, steps]) => {
    const kinds = SCORE_TYPES.map((type) => ({
      ...SCORES[type],
      times: steps.flatMap(({ event }) =>
        event.kind === 'score' && event.scoreType === type ? [momentText(match, event)] : [],
      ),
    })).filter(({ times }) => times.length > 0);
    const told = kinds.map(
      ({ times, words, plural }) =>
        `${times.length} ${times.length > 1 ? plural : words.toLowerCase()} at ${times.join(', ')}`,
    );
    const points = kinds.reduce((sum, kind) => sum + kind.points * kind.times.length, 0);
    return { who, detail: told.join('; '), value: String(points) };
  });
  rows.sort((a, b) => Number(b.value) - Number(a.value));
  return { title: `Scorers · ${teamName(match, side)}`, unit: 'Points', rows };
}

function listed(match: Match, steps: Step[], detail: (step: Step) => string): SummaryRow[] {
  return steps.map((step) => ({
    time: momentText(match, step.event),
    who: `${teamName(match, step.event.team)} ${castText({ ...step, effects: {} }, playerText)}`,
    detail: detail(step),
  }));
}

/** A second yellow stands as the yellow that was shown and the red that followed. */
function cards(match: Match): SummaryRow[] {
  return match.steps
    .filter(({ event }) => ruleOf(codeOf(event)).card)
    .flatMap((step) =>
      listed(match, [step], stepWords).flatMap((row): SummaryRow[] =>
        step.effects.secondYellow
          ? [
              { ...row, code: 'YC', detail: 'Second yellow card' },
              { ...row, code: 'RC', detail: 'Red card, for two yellows' },
            ]
          : [{ ...row, code: codeOf(step.event) }],
      ),
    );
}

function penalties(match: Match): SummaryRow[] {
  const against = (side: Side) =>
    match.events.filter((event) => event.kind === 'penalty' && event.team === side);
  if (SIDES.every((side) => against(side).length === 0)) return [];
  return SIDES.map((side) => ({
    who: `Against ${teamName(match, side)}`,
    detail:
      against(side)
        .map((event) => momentText(match, event))
        .join(', ') || 'None',
    value: String(against(side).length),
  }));
}

/** A card shown off the field moves nobody, and nor does the end of its bin. */
function isSubstitution({ event, effects }: Step): boolean {
  const code = codeOf(event);
  return ruleOf(code).card || code === 'YCR' ? !!(effects.left ?? effects.entered) : isMovement(event);
}

function substitutions(match: Match, side: Side): SummarySection {
  const rows = match.steps
    .filter((step) => step.event.team === side && isSubstitution(step))
    .map((step) => ({
      time: momentText(match, step.event),
      code: shownCode(step),
      who: castText(step, playerText),
      detail: dotted(codeOf(step.event) && stepWords(step), step.effects.recalled && 'replaced earlier'),
      value: spellText(step) ?? '',
    }));
  return { title: `Substitutions · ${teamName(match, side)}`, unit: 'Time on field', rows };
}

function finalStatus(match: Match, standing: Standing): string {
  if (isOn(standing)) return 'On field at the end';
  if (standing.cause) return absenceText(match, standing);
  // A scorer or kicker who never left the bench came on without it being logged.
  const played = match.events.some((event) => !isMovement(event) && event.playerId === standing.player.id);
  return played ? 'No time on field was logged' : 'Not used';
}

function timeOnField(match: Match, side: Side, played: number, added: number): SummarySection {
  const title = `Time on field · ${teamName(match, side)}`;
  if (!hasLineUp(match, side)) return { title, note: 'No line-up was recorded.', rows: [] };
  const replacements = match.steps.some(
    ({ event, effects }) => event.team === side && effects.entered && codeOf(event) !== 'YCR',
  );
  const note = [
    added > 0 && `Includes ${clockText(added)} of added time.`,
    !replacements && 'No replacements were logged, so these times assume that there were none.',
  ];
  const rows = match.squads[side].map((standing) => ({
    code: standing.state === 'bench' ? null : standing.reason,
    who: rowName(standing.player),
    detail: finalStatus(match, standing),
    value: clockText(secondsOnField(standing, played)),
    spells: spellsOf(standing, played),
  }));
  return { title, note: note.filter(Boolean).join(' '), unit: 'Played', rows };
}

/** Sums up a game whose clock has stopped. */
export function summarise(game: Game): Summary {
  const match = replay(game);
  const end = endOf(game, 0);
  const played = playedAt(game, end);
  const overrun = end.period < 3 ? Math.max(0, end.gameTimeSeconds - nominalEnd(game, end.period)) : 0;
  const added = addedBefore(game, end.period) + overrun;
  const missed = match.steps.filter(({ event }) => event.kind === 'missedKick');
  return {
    homeTeam: game.homeTeam,
    awayTeam: game.awayTeam,
    date: dayText(game.date),
    score: match.score,
    result: dotted(
      game.whistles.length > 0 && `Half time ${scoreText(scoreAfter(match, 1))}`,
      end.period === 3 && `Full time ${scoreText(scoreAfter(match, 2))}`,
      `Ended at ${momentText(game, end)}`,
    ),
    end,
    played,
    halfTime: halfTimeOf(match),
    sections: [
      ...SIDES.map((side) => scorers(match, side)),
      { title: 'Missed kicks', rows: listed(match, missed, stepWords) },
      { title: 'Cards', rows: cards(match) },
      { title: 'Penalties', unit: 'Count', rows: penalties(match) },
      ...SIDES.map((side) => substitutions(match, side)),
      ...SIDES.map((side) => timeOnField(match, side, played, added)),
    ],
    notes: game.reportNotes,
  };
}
