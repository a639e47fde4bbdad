import { expect, secondsOf, test } from './support/app';
import { printedReport } from './support/report';

test('1: an empty app says so and offers a new game', async ({ app }) => {
  await expect(app.text('No games yet')).toBeVisible();
  await expect(app.button('New game')).toBeEnabled();
});

test('2: a blank home team gets an inline error and makes no game', async ({ app, page }) => {
  await app.fillSetup({ home: '  ', squads: false });
  await app.tap('Save');
  await expect(app.text('Enter the home team’s name')).toBeInViewport();
  await expect(app.field('Away team')).toHaveValue('Valley');
  await app.tap('Back', 'Discard');
  await expect(app.text('No games yet')).toBeVisible();
  await page.reload();
  await expect(app.text('No games yet')).toBeVisible();
});

test('3: the clock counts, and keeps counting in the background', async ({ app, page }) => {
  await app.newGame({ half: '40:00', squads: false });
  await app.withTimeHeld(async () => {
    await app.tap('Start');
    await page.clock.runFor(10_500);
    await expect(app.clock).toHaveText('0:10');
    await app.wait('0:30');
    await expect(app.clock).toHaveText('0:40');
  });
  await expect.poll(async () => secondsOf(await app.clock.innerText())).toBeGreaterThan(40);
});

test('4: a converted try makes 7–0, and the log has the scorer and time', async ({ game }) => {
  await game.expectScore(0, 0);
  await game.record('Try', 'Harbour 11');
  await game.playTo('11:15');
  await game.record('Conversion', 'Harbour 10');
  await game.expectScore(7, 0);
  await game.show('Log');
  await game.expectLog('10:00 Try, Harbour 11 · 5–0', '11:15 Conversion, Harbour 10 · 7–0');
});

test('5: a yellow at 38:00 is served 8:00 into the second half', async ({ game }) => {
  await game.playTo('38:00');
  await game.change('Harbour 3', 'YC');
  await game.expectBins('Harbour 3, 10:00');
  await game.whistle('half time');
  await expect(game.clock).toHaveText('40:00');
  await game.playTo('47:59');
  await game.expectBins('Harbour 3, 0:01');
  await game.playTo('48:00');
  await game.expectBins('Harbour 3, 0:00');
});

test('6: a fourth yellow says "Maximum 3 sin bins" and adds no bin', async ({ game }) => {
  for (const shirt of [1, 2, 3, 4]) await game.change(`Harbour ${shirt}`, 'YC');
  await expect(game.text('Maximum 3 sin bins')).toBeVisible();
  await game.expectBins('Harbour 1, 10:00', 'Harbour 2, 10:00', 'Harbour 3, 10:00');
});

test('7: the blood timer runs while the game clock is paused', async ({ game }) => {
  const reading = game.bloodTimer.getByRole('timer');
  await game.withTimeHeld(async () => {
    await game.tap('Start blood/HIA timer');
    await game.wait('0:30');
    await expect(reading).toHaveText('0:30');
    await game.tap('Stop blood/HIA timer');
  });
  await game.wait('0:30');
  await expect(game.clock).toHaveText('10:00');
  await expect(reading).toHaveText('0:30');
  await game.tap('Reset blood/HIA timer');
  await expect(reading).toHaveText('0:00');
});

test('8: full time is offered at 70:00 only once a 35:00 half is set', async ({ app }) => {
  await app.newGame({ half: '35:00', squads: false });
  await app.tap(/^Clock menu/);
  await expect(app.button(/^Set full time/)).toBeDisabled();
  await app.close('Set half time · 35:00');
  await app.tap(/^Clock menu/, 'Set full time · 70:00');
  await expect(app.clock).toHaveText('70:00');
});

test('9: the queue holds three, and Apply swaps the players at the clock', async ({ game }) => {
  await game.tap('Pre-loaded (0/3)');
  for (const shirt of [1, 2, 3]) await game.preload(`Harbour ${shirt}`, `Harbour ${shirt + 15}`);
  await game.tap('Add');
  await expect(game.text('Maximum 3 pre-loaded substitutions')).toBeVisible();
  await game.close('Close');
  await game.playTo('12:34');
  await game.tap('Pre-loaded (3/3)');
  await game.close(/^Apply Harbour 2 off/);
  await expect(game.button('Pre-loaded (2/3)')).toBeVisible();
  await game.expectPlayer('Harbour 17', /on field/);
  await game.show('Off field');
  await game.expectPlayer('Harbour 2', /off field, T, Tactical replacement at 12:34 · 17 on/);
});

test('10: an INR takes the player off injured with nobody on', async ({ game }) => {
  await game.change('Harbour 9', 'INR');
  await game.expectCount('Harbour', '14 on · 1 short');
  await game.show('Off field');
  await game.expectPlayer('Harbour 9', /off field, INR, Injury with no replacement at 10:00 · place empty/);
});

test('11: a saved game shows its tally and is read-only but for the notes', async ({ game, page }) => {
  await game.record('Try', 'Harbour 11');
  await game.record('Drop goal', 'Harbour 11');
  await game.saveAndReview();
  await expect(game.section('Scorers · Harbour')).toContainText('1 try at 10:00; 1 drop goal at 10:00');
  await game.expectReadOnly();
  await expect(page.getByRole('textbox')).toBeEditable();
});

test('12: Email PDF opens the report for printing', async ({ game }) => {
  await game.record('Try', 'Harbour 11');
  await game.saveAndReview();
  expect(await printedReport(game)).toContain('Harbour 5–0 Valley');
});
