import { expect, test } from './support/app';

/** Runs the steps from the live screen, within the budget, and finds what they recorded on the Undo button. */
async function within(app, budget, recorded, steps) {
  await test.step(recorded, async () => {
    const before = app.taps;
    await steps();
    expect(app.taps - before).toBeLessThanOrEqual(budget);
    await expect(app.button(`Undo ${recorded}`)).toBeEnabled();
  });
}

test('start, pause and undo take one tap each', async ({ game }) => {
  await game.record('Try', 'Harbour 11');
  await game.expectScore(5, 0);
  game.taps = 0;
  await game.tap(/^Undo/);
  await game.expectScore(0, 0);
  await game.tap('Start');
  await expect(game.clock).not.toHaveText('10:00');
  await game.tap('Pause');
  await expect(game.button('Start')).toBeVisible();
  expect(game.taps).toBe(3);
});

test('scores, kicks and penalties', async ({ game }) => {
  await game.record('Penalty goal', 'Valley 10');
  await within(game, 3, 'Try, Valley 14', () => game.record('Try', 'Valley 14'));
  await within(game, 2, 'Conversion, Valley 10', () => game.record('Conversion'));
  await game.record('Try', 'Valley 11');
  await within(game, 3, 'Missed conversion, Valley 10', () => game.record('Conversion', 'Missed'));
  await within(game, 3, 'Penalty against Harbour', () => game.record('Penalty against', 'Harbour'));
});

test('replacements', async ({ game }) => {
  await within(game, 3, 'Tactical replacement, Harbour 1 off, 16 on', () =>
    game.change('Harbour 1', 'Harbour 16'),
  );
  await within(game, 4, 'Injury replacement, Harbour 2 off, 17 on', () =>
    game.change('Harbour 2', 'I', 'Harbour 17'),
  );
  await within(game, 3, 'Injury with no replacement, Harbour 3 off', () => game.change('Harbour 3', 'INR'));
});

for (const [code, words] of [
  ['B', 'Blood bin'],
  ['HIA', 'Head injury assessment'],
]) {
  test(`${words.toLowerCase()}: off, back, and not returning`, async ({ game }) => {
    await within(game, 4, `${words}, Harbour 4 off, 19 on`, () =>
      game.change('Harbour 4', code, 'Harbour 19'),
    );
    await within(game, 2, `${words} returns, Harbour 4 back on, 19 off`, () => game.change('Harbour 4'));
    await game.change('Harbour 5', code, 'Harbour 19');
    await within(game, 3, 'Not returning, Harbour 5 not returning', () =>
      game.change('Harbour 5', 'Not returning'),
    );
  });
}

test('cards and the return from the bin', async ({ game }) => {
  await within(game, 3, 'Yellow card, Harbour 6 off', () => game.change('Harbour 6', 'YC'));
  await within(game, 2, 'Yellow card returns, Harbour 6 back on', () => game.record(game.bin('Harbour 6')));
  await within(game, 3, 'Red card, Harbour 7 off', () => game.change('Harbour 7', 'RC'));
  await within(game, 3, 'Blue card, Harbour 8 off', () => game.change('Harbour 8', 'BC'));
  await within(game, 4, 'Red card, Valley 44', async () => {
    await game.tap('Card');
    await game.pick('RC', 'Other, Valley');
    await game.field('Valley shirt number').fill('44');
    await game.confirm();
  });
});

test('front-row and uncontested-scrum codes', async ({ game }) => {
  const rare =
    (who, ...options) =>
    () =>
      game.change(who, 'More', ...options);
  await within(game, 5, 'Sin bin front row, Harbour 6 off, 17 on', rare('Harbour 6', 'SBF', 'Harbour 17'));
  await within(game, 5, 'Nominated player, Harbour 7 off, 18 on', rare('Harbour 7', 'NP', 'Harbour 18'));
  await within(game, 5, 'Uncontested scrums sanction, Harbour 8 off', rare('Harbour 8', 'NUS'));
  await within(
    game,
    5,
    'Red card replacement, Harbour 11 off, 16 on',
    rare('Harbour 11', 'RCR', 'Harbour 16'),
  );
  await within(game, 2, 'Sin bin front row returns, Harbour 6 back on, 17 off', () =>
    game.record(game.bin('Harbour 6')),
  );
  await within(game, 2, 'Nominated player returns, Harbour 7 back on, 18 off', () =>
    game.record(game.bin('Harbour 7')),
  );
});

test('applying one or all pre-loaded changes', async ({ game }) => {
  const swap = (shirt) => `Tactical replacement, Harbour ${shirt} off, ${shirt + 15} on`;
  const apply = (name) => () => game.tap(/^Pre-loaded/, name);
  await game.tap(/^Pre-loaded/);
  for (const shirt of [1, 2, 3]) await game.preload(`Harbour ${shirt}`, `Harbour ${shirt + 15}`);
  await game.close('Close');
  await within(game, 2, swap(1), apply(/^Apply Harbour 1 off/));
  await within(game, 2, `${swap(2)}; ${swap(3)}`, apply('Apply all'));
});
