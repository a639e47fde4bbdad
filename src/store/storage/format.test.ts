import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { CODE_LIST } from '@/game/codes';
import { actionOf, PLAY_ACTIONS } from '@/game/entry/actions';
import { needingFix } from '@/game/replay';
import { STATUS_LIST } from '@/game/statuses';
import { decodeGame, encodeGame } from '@/store/storage/format';
import { Sideline } from '~/scripts/sideline';
import { launchedOn, NAMED_SQUADS, opened, playedOut, record } from '~/tests/support/storage-play';

// The fixture is never rewritten: it stands for the games already on users' phones.
test('a game of the first format opens whole', async () => {
  const stored = readFileSync(join(__dirname, '../fixtures/version-1.json'), 'utf8');
  const app = await launchedOn([['game:g1', stored]], Date.UTC(2027, 0, 10));
  expect(await opened(app, 'g1')).toMatchObject({
    homeTeam: 'Harbour',
    awayTeam: 'Valley',
    date: '2027-01-09',
    halfLength: 40,
    binMinutes: 10,
    status: 'inProgress',
    whistles: [2470, 5290],
    clock: { elapsedMs: 4_800_000, runningSince: null },
    queue: [{ team: 'home', subType: 'T', playerOffId: 9, playerOnId: 21 }],
  });
  expect(app.game.players).toHaveLength(46);
  expect(app.game.players[0]).toEqual({
    id: 1,
    team: 'home',
    number: 1,
    name: 'Aroha Fairweather',
    starter: true,
  });
  expect(app.game.events).toHaveLength(38);
  expect(app.game.events[0]).toEqual({
    id: 47,
    team: 'home',
    kind: 'score',
    scoreType: 'try',
    playerId: 11,
    period: 1,
    gameTimeSeconds: 140,
    createdAt: Date.UTC(2027, 0, 9, 12, 2, 20),
  });
  expect(new Set(app.game.events.map(actionOf))).toEqual(
    new Set([...CODE_LIST, ...STATUS_LIST, ...PLAY_ACTIONS]),
  );
  expect(app.match.score).toEqual({ home: 17, away: 8 });
  expect(needingFix(app.match)).toEqual([]);
});

test('a game with no players or events, and names of any kind, comes back as it was', () => {
  const teams = { home: '"\\\n\u0000 null', away: '東葛 🏉' };
  const { game } = new Sideline().newGame({ teams, squads: { home: [], away: [] } });
  expect(decodeGame(encodeGame(game), game.id)).toStrictEqual(game);
});

test('46 named players and 60 events take at most 12 KB', () => {
  const app = playedOut();
  while (app.game.events.length < 60) record(app, 'away', 'missed-conversion', { playerId: 10 });
  expect(app.game.players.map(({ name }) => name)).toEqual(
    [...NAMED_SQUADS.home, ...NAMED_SQUADS.away].map(({ name }) => name),
  );
  expect(Buffer.byteLength(encodeGame(app.game))).toBeLessThanOrEqual(12_000);
});
