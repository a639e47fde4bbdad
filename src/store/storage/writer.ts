import type { KeyValue } from '@/store/storage/key-value';

export const RETRY_MS = 2_000;

/** Makes the value when its turn comes, so a burst of changes costs one write. `null` removes the key. */
type Content = () => string | null;

export type Writer = {
  /** Writes as soon as earlier writes are done, and keeps trying until it lands or is overtaken. */
  write: (key: string, content: Content) => void;
  /** Tries once, in turn. If it lands, it overtakes whatever was waiting for that key. */
  writeOnce: (key: string, value: string) => Promise<boolean>;
  /** Resolves when everything asked for so far has been tried. */
  settled: () => Promise<unknown>;
};

/** The one writer. It has a single write in flight, so an older one never lands after a newer one. */
export function createWriter(storage: KeyValue, onFull: (full: boolean) => void): Writer {
  const waiting = new Map<string, Content>();
  let queue: Promise<unknown> = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  function inTurn<T>(job: () => Promise<T>): Promise<T> {
    const done = queue.then(job);
    queue = done;
    return done;
  }

  async function attempt(key: string, value: string | null): Promise<boolean> {
    try {
      await (value === null ? storage.remove(key) : storage.set(key, value));
      return true;
    } catch {
      return false;
    }
  }

  // One failure does not hold up the rest: deleting a game is how a user frees space.
  async function flush(): Promise<void> {
    let failed = false;
    for (const key of [...waiting.keys()]) {
      const content = waiting.get(key);
      if (!content) continue;
      if (!(await attempt(key, content()))) failed = true;
      else if (waiting.get(key) === content) waiting.delete(key);
    }
    onFull(failed);
    clearTimeout(retry);
    if (failed) retry = setTimeout(() => inTurn(flush), RETRY_MS);
  }

  return {
    write(key, content) {
      // Taking the key out first sends it to the back, so keys are written in the order last asked for.
      waiting.delete(key);
      waiting.set(key, () => content());
      void inTurn(flush);
    },
    writeOnce: (key, value) =>
      inTurn(async () => {
        const landed = await attempt(key, value);
        if (landed) waiting.delete(key);
        return landed;
      }),
    settled: () => queue,
  };
}
