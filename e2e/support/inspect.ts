import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import sharp from 'sharp';
import { misfits } from './misfits';

const LARGE = { width: 390, height: 844 };
const SMALL = { width: 320, height: 568 };
/** What a keyboard leaves of the small phone. */
const ABOVE_KEYBOARD = { width: 320, height: 310 };
const GAP = 16;

/** Two frames: one for React to hear of the change, one to draw it. */
const settle = (page) =>
  page.evaluate(() => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))));

async function accessViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 160)} ${failureSummary}`),
  );
}

/** A phone's 200% text, with the lower ceilings that the app sets on its dock, headings and large figures. */
const enlargeText = (page) =>
  page.evaluateHandle(() => {
    const texts = [...document.querySelectorAll('[dir=auto], input')].map((element) => {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
      const fixed = element.closest('[role=tablist]') || fontFamily.includes('ionicons');
      const scale = fixed ? 1 : parseFloat(fontSize) >= 22 ? 1.3 : element.matches('h1') ? 1.5 : 2;
      const enlarged = {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: `${parseFloat(lineHeight) * scale}px`,
      };
      return {
        element,
        enlarged,
        before: { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
      };
    });
    // Widths that grow with the text are in rem in the browser.
    texts.push({
      element: document.documentElement,
      enlarged: { fontSize: '200%' },
      before: { fontSize: '' },
    });
    for (const { element, enlarged } of texts) Object.assign(element.style, enlarged);
    return () => texts.forEach(({ element, before }) => Object.assign(element.style, before));
  });

/** All the looks side by side in one picture, and the first two on their own. */
async function savePictures(folder, name, looks) {
  mkdirSync(join(folder, 'single'), { recursive: true });
  let left = 0;
  const placed = looks.map(({ picture, size }) => ({
    input: picture,
    top: 0,
    left: (left += size.width + GAP) - size.width - GAP,
  }));
  const create = { width: left - GAP, height: LARGE.height, channels: 3, background: '#888' };
  await sharp({ create })
    .composite(placed)
    .toFile(join(folder, `${name}.png`));
  for (const { picture, colorScheme } of looks.slice(0, 2))
    await sharp(picture).toFile(join(folder, 'single', `${name}-${colorScheme}.png`));
}

export async function inspect(page, name) {
  const folder = process.env.SCREENSHOTS;
  const takesTyping = (await page.getByRole('textbox').or(page.getByRole('searchbox')).count()) > 0;
  const looks = [
    { size: LARGE, colorScheme: 'light', check: accessViolations },
    { size: LARGE, colorScheme: 'dark', check: accessViolations },
    { size: LARGE, colorScheme: 'light', largeText: true, check: misfits },
    { size: SMALL, colorScheme: 'dark' },
    { size: SMALL, colorScheme: 'light', check: misfits },
    takesTyping && {
      size: ABOVE_KEYBOARD,
      colorScheme: 'light',
      check: (page) => misfits(page, { dock: false }),
    },
  ].filter((look) => look && (look.check || folder));
  for (const look of looks) {
    await page.setViewportSize(look.size);
    await page.emulateMedia({ colorScheme: look.colorScheme });
    await settle(page);
    const restoreText = look.largeText && (await enlargeText(page));
    // Polled, since a sheet or toast may still be moving in.
    if (look.check)
      await expect.soft
        .poll(() => look.check(page), {
          message: `${name}, ${look.size.width}×${look.size.height}, ${look.largeText ? 'large text' : look.colorScheme}`,
        })
        .toEqual([]);
    if (folder) look.picture = await page.screenshot();
    if (restoreText) await restoreText.evaluate((restore) => restore());
  }
  await page.setViewportSize(LARGE);
  await settle(page);
  if (folder) await savePictures(folder, name, looks);
}
