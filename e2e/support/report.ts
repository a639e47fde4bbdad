import { execFileSync } from 'node:child_process';

import { expect } from './app';

/** Taps Email PDF on the review, and returns the text of the PDF that the print dialog would save. */
export async function printedReport(app) {
  const { page } = app;
  // A headless browser has no print dialog, so this notes which page asked for one.
  await page.addInitScript(() => {
    window.print = () => (window.top.printed = document.documentElement.outerHTML);
  });
  await app.tap('Email PDF');
  const printed = () => page.evaluate(() => window.printed);
  await expect.poll(printed).toBeTruthy();

  const paper = await page.context().newPage();
  await paper.setContent(`<!DOCTYPE html>${await printed()}`);
  const input = await paper.pdf({ preferCSSPageSize: true });
  await paper.close();
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input, encoding: 'utf8' }).replace(/\s+/g, ' ');
}
