import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
// A phone app has no document, and a practice clip has no captions.
const BROWSER_ONLY_RULES = ['document-title', 'html-has-lang', 'video-caption'];
// Charts and lists measure themselves after a resize.
const LAYOUT_FRAME_COUNT = 12;
const BACKGROUND_COLORS = { light: 'rgb(250, 250, 250)', dark: 'rgb(10, 10, 15)' };

async function expectNoSeriousViolation(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
  expect.soft(problems).toEqual([]);
}

function waitForLayout(page) {
  return page.evaluate(async (frameCount) => {
    for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  }, LAYOUT_FRAME_COUNT);
}

/** Chromium drops the change event when a render reads the media query first, so this retries. */
async function applyColorScheme(page, colorScheme) {
  const themeRoot = page.locator('.bg-background').first();
  await expect(async () => {
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await waitForLayout(page);
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    const color = await themeRoot.evaluate((root) => getComputedStyle(root).backgroundColor);
    expect(color).toBe(BACKGROUND_COLORS[colorScheme]);
  }).toPass({ timeout: 30_000 });
}

/**
 * Fails the test on a serious axe violation. With SCREENSHOT_DIRECTORY set, it checks both themes
 * and saves <name>-<theme>-<width>.png for each theme and size.
 */
export async function inspectScreen(page, name) {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  if (!outputDirectory) return expectNoSeriousViolation(page);

  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark']) {
      await applyColorScheme(page, colorScheme);
      const fileName = `${name}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path: path.join(outputDirectory, fileName) });
      if (viewport === VIEWPORTS[0]) await expectNoSeriousViolation(page);
    }
  }
  await page.setViewportSize(VIEWPORTS[0]);
  await waitForLayout(page);
}
