import { carryOut, type Effects } from '@/game/moves';
import { closeSurplusPlace, headCount, type HeadCount } from '@/game/places';
import { SCORES } from '@/game/scoring';
import { faultOf, type Fault } from '@/game/slots';
import { atKickOff, type Standing } from '@/game/standing';
import { playedAt } from '@/game/time';
import {
  ROLES,
  bySide,
  isMovement,
  type Game,
  type GameEvent,
  type Role,
  type Score,
  type Side,
} from '@/game/types';

/** The part of a game that replay reads. The clock is not in it, so a running clock replays nothing. */
const FACTS = ['homeTeam', 'awayTeam', 'halfLength', 'binMinutes', 'whistles', 'players', 'events'] as const;
export type Facts = Pick<Game, (typeof FACTS)[number]>;

/** One event and what came of it. */
export type Step = {
  event: GameEvent;
  cast: Partial<Record<Role, Standing>>;
  score: Score;
  /** Set if the event is impossible where it stands. It then moves nobody. */
  fault: Fault | null;
  effects: Effects;
};

export type Match = Facts & {
  steps: Step[];
  score: Score;
  /** In number order. */
  squads: Record<Side, Standing[]>;
  counts: Record<Side, HeadCount>;
};

export function usualSide(halfLength: number): number {
  return halfLength === 7 ? 7 : 15;
}

function play(facts: Facts): Match {
  const standings = new Map(facts.players.map((player) => [player.id, atKickOff(player)]));
  const squads = bySide((side) =>
    [...standings.values()]
      .filter((s) => s.player.team === side)
      .sort((a, b) => a.player.number - b.player.number),
  );
  const fullSide = bySide((side) =>
    Math.max(usualSide(facts.halfLength), squads[side].filter((s) => s.player.starter).length),
  );
  let score: Score = { home: 0, away: 0 };

  const steps = facts.events.map((event, index): Step => {
    const cast: Step['cast'] = {};
    for (const role of ROLES) {
      const id = event[role];
      if (id !== undefined) cast[role] = standings.get(id);
    }
    const squad = squads[event.team];
    const fault = faultOf(event, cast, squad);
    const effects: Effects = {};
    if (event.kind === 'score')
      score = { ...score, [event.team]: score[event.team] + SCORES[event.scoreType].points };
    if (isMovement(event) && !fault) {
      const played = playedAt(facts, event);
      carryOut({ event, index, played, binSeconds: facts.binMinutes * 60, squad, cast, effects });
      closeSurplusPlace(squad, fullSide[event.team]);
    }
    return { event, cast, score, fault, effects };
  });

  const { homeTeam, awayTeam, halfLength, binMinutes, whistles, players, events } = facts;
  const counts = bySide((side) => headCount(squads[side], fullSide[side]));
  return {
    homeTeam,
    awayTeam,
    halfLength,
    binMinutes,
    whistles,
    players,
    events,
    steps,
    score,
    squads,
    counts,
  };
}

const replayed = new WeakMap<GameEvent[], Match>();

/** Everything that follows from the log. The same facts give the same object, so screens can compare by identity. */
export function replay(facts: Facts): Match {
  const known = replayed.get(facts.events);
  if (known && FACTS.every((key) => known[key] === facts[key])) return known;
  const match = play(facts);
  replayed.set(facts.events, match);
  return match;
}

export function wearing(match: Match, side: Side, shirt: number | null | undefined): Standing | undefined {
  return match.squads[side].find((standing) => standing.player.number === shirt);
}

export function needingFix(match: Match): Step[] {
  return match.steps.filter((step) => step.fault);
}
