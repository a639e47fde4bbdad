import { expect, test } from './support/app';

test('a typed link to a saved game’s live or save screen offers no edit', async ({ app, page }) => {
  await app.newGame({ squads: false });
  const live = page.url();
  await app.saveAndReview();
  for (const link of [live, live.replace('/live/', '/save/')]) {
    await page.goto(link);
    await app.expectReadOnly();
  }
  await app.tap('Back');
  await expect(app.button(/, Saved$/)).toBeVisible();
});

for (const [link, message] of [
  ['/live/missing', 'That game is not on this phone'],
  ['/review/missing', 'That game is not on this phone'],
  ['/no/such/screen', 'That link leads nowhere in this app'],
]) {
  test(`${link} leads to the list with a message`, async ({ app, page }) => {
    await page.goto(link);
    await expect(app.text(message)).toBeVisible();
    await expect(app.text('No games yet')).toBeVisible();
    await expect(page).toHaveURL('/');
  });
}

test('a new game leaves the one in progress whole, and launch resumes the last opened', async ({
  game,
  page,
}) => {
  await game.record('Try', 'Harbour 11');
  await game.record('Card', 'Valley 7');
  await game.tap('Back');
  await game.newGame({ home: 'Hills', away: 'Coast', squads: false });
  await game.tap('Back');
  await expect(game.button(/In progress$/)).toHaveText([/Hills/, /Harbour/]);
  await game.tap(/^Harbour 5–0 Valley/);
  await expect(game.clock).toHaveText('10:00');
  await page.goto('/');
  await game.expectBins('Valley 7, 10:00');
  await game.expectScore(5, 0);
});
