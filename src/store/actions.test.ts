import { LIMITS } from '@/game/input';
import { confirmEntry } from '@/store/entry-actions';
import {
  addTime,
  applyQueued,
  deleteEvent,
  setWhistle,
  startOrPause,
  startOrStopStopwatch,
  undo,
} from '@/store/game-actions';
import { writeNotes } from '@/store/library-actions';
import { showSheet } from '@/store/live-slice';
import { selectListings } from '@/store/selectors';
import { Sideline } from '~/scripts/sideline';
import {
  libraryOf,
  opened,
  preload,
  record,
  relaunched,
  save,
  scoreTry,
  settle,
} from '~/tests/support/storage-play';

let app: Sideline;

beforeEach(() => {
  jest.useFakeTimers();
  app = new Sideline().newGame();
  app.store.dispatch(startOrPause());
  app.wait(300);
});

describe('a double tap', () => {
  test.each([false, true])('on Confirm records one event (another: %s)', (another) => {
    app.open({ from: 'card' }, { team: 'home', role: 'playerOffId', shirt: 6 });
    app.store.dispatch(confirmEntry(another));
    app.store.dispatch(confirmEntry(another));
    expect(app.game.events).toHaveLength(1);
  });

  test('on Apply applies one change, even if it lands on the row that moved up', () => {
    preload(app, 1, 17);
    preload(app, 2, 16);
    app.store.dispatch(showSheet({ kind: 'queue' }));
    for (const { id } of app.game.queue) app.store.dispatch(applyQueued([id]));
    expect(app.game.events).toMatchObject([{ subType: 'T', gameTimeSeconds: 300 }]);
    expect(app.game.queue).toHaveLength(1);
  });

  test('on Save saves once', async () => {
    await settle();
    const set = jest.spyOn(app.storage, 'set');
    expect([...(await Promise.all([save(app), save(app)])), await save(app)]).toEqual([
      'saved',
      'refused',
      'refused',
    ]);
    await settle();
    expect(set.mock.calls.map(([key]) => key)).toEqual(['game:g1', 'index']);
  });

  test('on Set half time or Undo acts once', () => {
    scoreTry(app);
    app.store.dispatch(setWhistle(1));
    app.store.dispatch(setWhistle(1));
    expect(app.game.whistles).toEqual([300]);
    app.store.dispatch(undo());
    app.store.dispatch(undo());
    expect(app.game).toMatchObject({ whistles: [], events: [{ kind: 'score' }] });
  });
});

describe('Save', () => {
  test('stops every timer', async () => {
    app.store.dispatch(startOrStopStopwatch());
    app.wait(20);
    await save(app);
    expect(await opened(await relaunched(app, app.now + 60_000), 'g1')).toMatchObject({
      clock: { elapsedMs: 320_000, runningSince: null },
      stopwatch: { elapsedMs: 20_000, runningSince: null },
    });
  });

  test('is refused while an event needs fixing', async () => {
    record(app, 'home', 'T', { playerOffId: 1, playerOnId: 17 });
    record(app, 'home', 'T', { playerOffId: 17, playerOnId: 18 });
    app.store.dispatch(deleteEvent(app.game.events[0]!.id));
    expect(await save(app)).toBe('refused');
    expect(app.game.status).toBe('inProgress');
  });

  test('lets no action change the game, while it is written or afterwards', async () => {
    scoreTry(app);
    const { events } = app.game;
    const meddle = () =>
      [undo(), addTime(60), startOrPause(), deleteEvent(events[0]!.id)].forEach((action) =>
        app.store.dispatch(action),
      );
    const saving = save(app);
    meddle();
    await saving;
    await opened(app, 'g1');
    meddle();
    expect(await opened(await relaunched(app), 'g1')).toMatchObject({
      status: 'saved',
      events,
      clock: { elapsedMs: 300_000, runningSince: null },
    });
  });
});

test('notes are kept as typed up to the limit, and a longer text changes nothing', async () => {
  await save(app);
  const notes = '雨\n"🏉\\'.repeat(LIMITS.notes / 5);
  expect(app.store.dispatch(writeNotes('g1', notes))).toBeNull();
  expect(app.store.dispatch(writeNotes('g1', `${notes}!`))).toMatch(/Too long by 1/);
  expect((await opened(await relaunched(app), 'g1'))?.reportNotes).toBe(notes);
});

test('games are listed by day, newest first, and within a day by when they were made', async () => {
  const { date } = app.game;
  for (const day of ['2030-01-01', '2020-01-01', date]) app.newGame({ date: day }).wait(1);
  const later = await relaunched(app);
  expect(selectListings(later.store.getState()).map(({ id }) => id)).toEqual(['g2', 'g4', 'g1', 'g3']);
  expect(libraryOf(later).currentId).toBe('g4');
});
