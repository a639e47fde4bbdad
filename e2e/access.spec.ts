import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/app';
import { enlargeText, layoutFaults } from './support/layout';
import { tour } from './support/tour';

const SHORT = { home: 'Harbour', away: 'Valley' };
const LONG = { home: 'NTTコミュニケーションズシャイニングアークス東京ベイ浦安', away: 'Soyaux Angouleme' };
const SMALL = { width: 360, height: 640 };

const PHONES = [
  { name: '360×640', viewport: SMALL, teams: SHORT, scale: 1 },
  { name: '430×932 with long team names', viewport: { width: 430, height: 932 }, teams: LONG, scale: 1 },
  { name: '360×640 with 130% text', viewport: SMALL, teams: SHORT, scale: 1.3 },
  { name: '360×640 with 130% text and long team names', viewport: SMALL, teams: LONG, scale: 1.3 },
];

test.slow();

test('axe finds nothing on any screen or sheet', async ({ app, page }) => {
  await tour(app, SHORT, async (screen) => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'] })
      .analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    expect.soft(found, screen).toEqual([]);
  });
});

for (const { name, viewport, teams, scale } of PHONES) {
  test(`targets are 44×44 and nothing is cut off or out of reach at ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await tour(app, teams, async (screen) => {
      await page.evaluate(enlargeText, scale);
      // A sheet still sliding in is off screen for a moment. A real fault stays.
      await expect.poll(() => page.evaluate(layoutFaults), { message: screen }).toEqual([]);
    });
  });
}
