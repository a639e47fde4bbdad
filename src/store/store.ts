import { combineSlices, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { library, librarySlice } from '@/store/library-slice';
import { liveSlice } from '@/store/live-slice';
import { createArchive, type Archive } from '@/store/storage/archive';
import type { KeyValue } from '@/store/storage/key-value';

/** A brief message. An urgent one also vibrates the phone. */
export type Notice = { title: string; detail?: string; urgent?: true };

/** What the store needs from outside, so that it runs the same on a phone, in tests and in scripts. */
export type Surroundings = {
  storage: KeyValue;
  now: () => number;
  /** Milliseconds that only ever go forward, whatever the phone's time is set to. */
  uptime: () => number;
  newId: () => string;
  notify: (notice: Notice) => void;
};

type Services = Omit<Surroundings, 'storage'> & {
  archive: Archive;
  /** The phone's time less the uptime, as last seen. It moves when the time is changed, or the phone sleeps. */
  epoch: number;
  /** The app has been in front since the time was last read, so the phone cannot have slept. */
  inFront: boolean;
};

const reducer = combineSlices(librarySlice, liveSlice);

export type RootState = ReturnType<typeof reducer>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

export function createAppStore({ storage, ...rest }: Surroundings) {
  const archive = createArchive(storage, (full) => {
    if (store.getState().library.storageFull !== full) store.dispatch(library.storageChanged(full));
  });
  const services: Services = { ...rest, archive, epoch: rest.now() - rest.uptime(), inFront: false };
  const store = configureStore({
    reducer,
    // The development checks walk every stored game on each clock tick.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: services }, immutableCheck: false, serializableCheck: false }),
  });
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
