import type { Game } from '@/game/types';
import {
  decodeGame,
  decodeIndex,
  encodeGame,
  encodeIndex,
  listingOf,
  type Listing,
  type Unopenable,
} from '@/store/storage/format';
import type { KeyValue } from '@/store/storage/key-value';
import { createWriter } from '@/store/storage/writer';

const INDEX_KEY = 'index';
const CURRENT_KEY = 'current';
const GAME_PREFIX = 'game:';

export type Contents = { listings: Listing[]; games: Game[]; currentId: string | null };

export type Archive = {
  /** Reads the index, and sets it right against the stored keys and the games in progress. */
  load: () => Promise<Contents>;
  /** A game that is deleted while it is being read is `missing`. */
  read: (id: string) => Promise<Game | Unopenable | 'missing'>;
  /** Throws rather than change a saved game beyond its notes, or overwrite a record that it has not read. */
  put: (game: Game) => void;
  /** Writes a saved game once. If that fails, the game stays in progress, unless deleted meanwhile. */
  lock: (saved: Game) => Promise<boolean>;
  remove: (id: string) => void;
  setCurrent: (id: string | null) => void;
  settled: () => Promise<unknown>;
};

const apartFromNotes = (game: Game): string => encodeGame({ ...game, reportNotes: '' });

/** The stored games: one record each, an index of what the list shows, and the game to resume. */
export function createArchive(storage: KeyValue, onFull: (full: boolean) => void): Archive {
  const writer = createWriter(storage, onFull);
  const index = new Map<string, Listing>();
  const known = new Map<string, Game>();

  const writeIndex = (): void => writer.write(INDEX_KEY, () => encodeIndex([...index.values()]));

  function list(listing: Listing): void {
    if (JSON.stringify(index.get(listing.id)) === JSON.stringify(listing)) return;
    index.set(listing.id, listing);
    writeIndex();
  }

  async function read(id: string): Promise<Game | Unopenable | 'missing'> {
    const listed = index.has(id);
    const stored = await storage.get(GAME_PREFIX + id).catch(() => null);
    if (listed && !index.has(id)) return 'missing';
    // What is in memory may be ahead of what has been written.
    const game = known.get(id) ?? decodeGame(stored, id);
    if (typeof game !== 'string') known.set(id, game);
    list(typeof game === 'string' ? { id, status: game } : listingOf(game));
    return game;
  }

  function refuseIfLocked(game: Game): void {
    const before = known.get(game.id);
    if (!before && index.has(game.id)) throw new Error('A stored game must be read before it is written');
    if (before?.status === 'saved' && apartFromNotes(before) !== apartFromNotes(game)) {
      throw new Error('A saved game cannot be changed');
    }
  }

  function put(game: Game): void {
    refuseIfLocked(game);
    known.set(game.id, game);
    writer.write(GAME_PREFIX + game.id, () => encodeGame(game));
    list(listingOf(game));
  }

  function remove(id: string): void {
    known.delete(id);
    index.delete(id);
    writer.write(GAME_PREFIX + id, () => null);
    writeIndex();
  }

  return {
    async load() {
      const [keys, stored, currentId] = await Promise.all([
        storage.keys(),
        storage.get(INDEX_KEY).catch(() => null),
        storage.get(CURRENT_KEY).catch(() => null),
      ]);
      const ids = new Set(
        keys.filter((key) => key.startsWith(GAME_PREFIX)).map((key) => key.slice(GAME_PREFIX.length)),
      );
      for (const listing of decodeIndex(stored)) if (ids.has(listing.id)) index.set(listing.id, listing);
      await Promise.all([...ids].filter((id) => index.get(id)?.status !== 'saved').map(read));
      const resumable = currentId !== null && known.get(currentId)?.status === 'inProgress';
      return {
        listings: [...index.values()],
        games: [...known.values()],
        currentId: resumable ? currentId : null,
      };
    },
    read,
    put,
    async lock(saved) {
      refuseIfLocked(saved);
      const landed = await writer.writeOnce(GAME_PREFIX + saved.id, encodeGame(saved));
      const inProgress = known.get(saved.id);
      if (!inProgress) {
        // Deleted meanwhile, and this write has overtaken the removal.
        remove(saved.id);
        return false;
      }
      if (landed) {
        known.set(saved.id, saved);
        list(listingOf(saved));
      } else {
        // A failed write may still have reached a cache, so the game in progress is written over it.
        put(inProgress);
      }
      return landed;
    },
    remove,
    setCurrent: (id) => writer.write(CURRENT_KEY, () => id),
    settled: writer.settled,
  };
}
