import * as fc from 'fast-check';

import { finished } from '@/game/finish';
import { summarise } from '@/game/summary';
import { deleteGame, launch, UNOPENABLE_WORDS, writeNotes } from '@/store/library-actions';
import { selectListings } from '@/store/selectors';
import { Sideline } from '~/scripts/sideline';
import { gatedStorage } from '~/tests/support/storage-gates';
import {
  launchedOn,
  libraryOf,
  opened,
  playedOut,
  relaunched,
  save,
  scoreTry,
  settle,
} from '~/tests/support/storage-play';

/** Holds g1, saved, then g2 and g3 in progress. g3 was open last. */
let disk: Map<string, string>;
let original: Sideline;

beforeAll(async () => {
  jest.useFakeTimers();
  original = playedOut();
  await save(original);
  original.wait(60);
  original.newGame().wait(60);
  playedOut(original);
  await settle();
  disk = original.storage.data;
});

const launchedWith = (key: string, value: string) => launchedOn([...disk, [key, value]], original.now);
const stored = (id: string): string => disk.get(`game:${id}`) ?? '';

const DAMAGE: [string, 'unreadable' | 'newer', (record: string) => string][] = [
  ['cut short', 'unreadable', (record) => record.slice(0, 900)],
  ['empty', 'unreadable', () => ''],
  ['null', 'unreadable', () => 'null'],
  ['with no game', 'unreadable', () => '{"version":1}'],
  ['with an unknown code', 'unreadable', (record) => record.replace('"SBFR"', '"XYZ"')],
  [
    'with an impossible date',
    'unreadable',
    (record) => record.replace(/"date":"[^"]+"/, '"date":"2027-02-31"'),
  ],
  ['with an endless clock', 'unreadable', (record) => record.replace(/"elapsedMs":\d+/, '"elapsedMs":1e999')],
  ['of another game', 'unreadable', () => stored('g2')],
  ['of a newer version', 'newer', (record) => record.replace('"version":1', '"version":2')],
];

describe.each(['g1', 'g3'])('the record of %s', (id) => {
  test.each(DAMAGE)(
    '%s is listed as %s and left alone, and the others are usable',
    async (_, status, damage) => {
      const record = damage(stored(id));
      const app = await launchedWith(`game:${id}`, record);
      expect(await opened(app, id)).toBeNull();
      expect(app.notices).toEqual([{ title: UNOPENABLE_WORDS[status] }]);

      app.store.dispatch(writeNotes(id, 'Notes'));
      await opened(app, 'g2');
      scoreTry(app);
      const later = await relaunched(app);
      expect(later.match.score.home).toBe(5);
      expect(selectListings(later.store.getState()).at(-1)).toEqual({ id, status });
      expect(later.storage.data.get(`game:${id}`)).toBe(record);
    },
  );
});

test('a damaged record can be deleted', async () => {
  const app = await launchedWith('game:g3', '{');
  app.store.dispatch(deleteGame('g3'));
  expect(Object.keys(libraryOf(await relaunched(app)).listings).sort()).toEqual(['g1', 'g2']);
});

test('with any one value of a record changed, the game either opens and sums up or is turned away', async () => {
  const values = [...stored('g3').matchAll(/(?<=[:,[])("[^"]*"|\d+|null|true|false)(?=[,\]}])/g)];
  const wrong = fc.constantFrom(
    'null',
    '0',
    '-1',
    '3',
    '30',
    '0.5',
    '9999',
    '"away"',
    '"YCR"',
    '"toBench"',
    '[]',
    '{}',
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...values), wrong, async ({ 0: found, index }, value) => {
      const record = stored('g3').slice(0, index) + value + stored('g3').slice(index + found.length);
      const app = await launchedWith('game:g3', record);
      expect(await opened(app, 'g2')).not.toBeNull();
      const game = await opened(app, 'g3');
      if (game) expect(summarise(finished(game, app.now)).sections).not.toHaveLength(0);
    }),
    { numRuns: 500 },
  );
});

test.each(['', '{"version":1,"gam', '[]', '{"version":1,"games":[null,{"id":"g1"}]}', '{"version":2}'])(
  'an index of %j is rebuilt from the records',
  async (index) => {
    const app = await launchedWith('index', index);
    expect(libraryOf(app).listings).toEqual(libraryOf(original).listings);
    expect(app.game).toEqual(original.game);
    await settle();
    expect(JSON.parse(app.storage.data.get('index') ?? '').games).toHaveLength(3);
  },
);

test.each(['gone', 'g1', '__proto__'])('an in-progress key of %j resumes nothing', async (id) => {
  expect(libraryOf(await launchedWith('current', id))).toMatchObject({ phase: 'ready', currentId: null });
});

test('launch reads no saved game and writes nothing', async () => {
  const calls: string[] = [];
  const app = new Sideline(
    gatedStorage((call, key) => calls.push(`${call} ${key}`), disk),
    original.now,
  );
  await app.store.dispatch(launch());
  await settle();
  expect(calls.sort()).toEqual(['get current', 'get game:g2', 'get game:g3', 'get index']);
});

test('a record whose read failed once opens on the next try', async () => {
  const gate = jest.fn((_, key) => key === 'game:g3' && Promise.reject(new Error('busy')));
  const app = new Sideline(gatedStorage(gate, disk), original.now);
  await app.store.dispatch(launch());
  expect(libraryOf(app).listings.g3?.status).toBe('unreadable');
  gate.mockReturnValue(false);
  expect(await opened(app, 'g3')).toEqual(original.game);
  expect(libraryOf(app).listings).toEqual(libraryOf(original).listings);
});

test('a launch that cannot list the keys fails, and can be tried again', async () => {
  const app = new Sideline(
    gatedStorage(() => null, disk),
    original.now,
  );
  jest.spyOn(app.storage, 'keys').mockRejectedValueOnce(new Error('busy'));
  await app.store.dispatch(launch());
  expect(libraryOf(app).phase).toBe('failed');
  await app.store.dispatch(launch());
  expect(app.game).toEqual(original.game);
});

test.each(['g9', 'constructor'])('opening %j, which is no game, says so', async (id) => {
  const app = await launchedOn(disk, original.now);
  expect(await opened(app, id)).toBeNull();
  expect(app.notices).toEqual([{ title: UNOPENABLE_WORDS.missing }]);
});
