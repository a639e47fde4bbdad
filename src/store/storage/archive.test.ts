import { finished } from '@/game/finish';
import type { Game } from '@/game/types';
import { createArchive } from '@/store/storage/archive';
import { memoryStorage } from '@/store/storage/memory';
import { playedOut } from '~/tests/support/storage-play';

const { game, now } = playedOut();
const saved = finished(game, now);

const CHANGES: Omit<Game, 'id' | 'reportNotes'> = {
  homeTeam: 'Moor',
  awayTeam: 'Quay',
  date: '2020-01-01',
  halfLength: 35,
  binMinutes: 5,
  status: 'inProgress',
  createdAt: 1,
  savedAt: 1,
  clock: { ...saved.clock, runningSince: now },
  whistles: [],
  stopwatch: { ...saved.stopwatch, elapsedMs: 1 },
  players: saved.players.map((player) => ({ ...player, name: '' })),
  events: saved.events.slice(1),
  queue: game.queue,
  nextId: 1,
};

/** An archive just launched on storage that holds the saved game. */
async function loaded() {
  const storage = memoryStorage();
  const first = createArchive(storage, jest.fn());
  first.put(game);
  await first.lock(saved);
  const archive = createArchive(storage, jest.fn());
  await archive.load();
  await archive.settled();
  return { storage, archive };
}

test.each(Object.entries(CHANGES))('a saved game’s %s cannot be written', async (field, value) => {
  const { storage, archive } = await loaded();
  const before = new Map(storage.data);
  const changed = { ...saved, [field]: value, reportNotes: 'With new notes' };
  await archive.read(saved.id);
  expect(() => archive.put(changed)).toThrow('A saved game cannot be changed');
  await expect(archive.lock(changed)).rejects.toThrow('A saved game cannot be changed');
  await archive.settled();
  expect(storage.data).toEqual(before);
});

test('a saved game’s notes can be written', async () => {
  const { storage, archive } = await loaded();
  const noted = { ...saved, reportNotes: 'Heavy pitch' };
  await archive.read(saved.id);
  archive.put(noted);
  await archive.settled();
  expect(await createArchive(storage, jest.fn()).read(saved.id)).toEqual(noted);
});

test.each(['{', '{"version":2}'])('a record of %s cannot be written over', async (record) => {
  const archive = createArchive(memoryStorage([[`game:${game.id}`, record]]), jest.fn());
  await archive.load();
  expect(() => archive.put(game)).toThrow('must be read before it is written');
});

test('a saved game that has not been read cannot be written over', async () => {
  const archive = createArchive((await loaded()).storage, jest.fn());
  await archive.load();
  expect(() => archive.put(game)).toThrow('must be read before it is written');
});
