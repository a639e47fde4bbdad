import { expect, test } from './support/app';
import { printedReport } from './support/report';

test('the PDF has the score, cards, penalties, substitutions and notes, with markup as text', async ({
  app,
}) => {
  const home = '<b>A&B</b>';
  await app.newGame({ home, away: '"Old" Boys', names: { 8: "<i>O'Shea" } });
  await app.playTo('5:00');
  await app.record('Try', `${home} 8`);
  await app.record('Missed kick', `${home} 10`);
  await app.playTo('12:00');
  await app.record('Penalty against', home);
  await app.record('Penalty goal', '"Old" Boys 10');
  await app.record('Card', 'RC', '"Old" Boys 4');
  await app.change(`${home} 2`, `${home} 16`);
  await app.saveAndReview();
  await app.field('Report notes').fill('Wind &amp; rain, "heavy".\n<script>alert(1)</script>');

  const text = await printedReport(app);
  for (const line of [
    '<b>A&B</b> 5–3 "Old" Boys',
    "8 <i>O'Shea 1 try at 5:00 5",
    '5:00 <b>A&B</b> 10 Missed conversion',
    '12:00 RC "Old" Boys 4 Red card',
    'Against <b>A&B</b> 12:00 1',
    '12:00 T 2 off, 16 on Tactical replacement 12:00',
    'Wind &amp; rain, "heavy". <script>alert(1)</script>',
  ]) {
    expect.soft(text).toContain(line);
  }
});

test('the PDF of a game with no events says None in each section', async ({ app }) => {
  await app.newGame({ squads: false });
  await app.saveAndReview();
  const text = await printedReport(app);
  for (const title of ['Missed kicks', 'Cards', 'Penalties', 'Notes']) {
    expect(text).toMatch(new RegExp(`${title} None`, 'i'));
  }
});
