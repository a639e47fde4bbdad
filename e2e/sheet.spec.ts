import { expect, test } from './support/app';

test('pulling the handle down closes the sheet, and a slip of the thumb does not', async ({ game, page }) => {
  async function pull(distance) {
    await game.sheetAtRest();
    const { x, y, width } = await game.sheet.boundingBox();
    await page.mouse.move(x + width / 2, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + width / 2, y + 10 + distance, { steps: 20 });
    await page.mouse.up();
  }
  await game.tap('Try');
  await pull(18);
  await game.pick('Harbour 11');
  await expect(game.verdict).toContainText('Harbour 11');
  await pull(90);
  await expect(game.sheet).toBeHidden();
  await game.expectScore(0, 0);
});
