import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from './fixtures';
import { waitUntilSettled } from './waitUntilSettled';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');

async function saveScreenshot(page: Page, name: string, colorScheme: string, fontScale: number) {
  const { width, height } = page.viewportSize();
  const fileName = `${name}-${width}x${height}-${colorScheme}.png`;
  const subdirectory = fontScale === 1 ? '' : 'large-text';
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, subdirectory, fileName) });
}

/** axe reads only a part of the text of a row that the window cuts, and so reports its name. */
async function isCutByWindow(page: Page, selector: string) {
  const { y, height } = await page.locator(selector).boundingBox();
  return y + height > page.viewportSize().height;
}

async function assertAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page })
    // The page has no frames, so the analysis needs no second page and no details of passes.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures: string[] = [];
  for (const { id, impact, nodes } of violations) {
    if (impact !== 'serious' && impact !== 'critical') continue;
    for (const { target, html, failureSummary } of nodes) {
      if (id === 'label-content-name-mismatch' && (await isCutByWindow(page, target[0]))) continue;
      failures.push(`${id}: ${html.slice(0, 200)} ${failureSummary}`);
    }
  }
  expect.soft(failures, `axe violations in ${name}`).toEqual([]);
}

/**
 * A scene test leads the app through states and calls `capture("<screen>-<state>")` in each.
 * The project's `sceneMode` decides whether that saves a screenshot or runs axe.
 */
export const test = base.extend<{
  sceneMode: 'screenshot' | 'accessibility';
  capture: (name: string) => Promise<void>;
}>({
  sceneMode: ['accessibility', { option: true }],
  capture: async ({ page, sceneMode, colorScheme, fontScale }, runTest) => {
    await runTest(async (name) => {
      await waitUntilSettled(page);
      const skeleton = page.getByRole('progressbar', { name: 'Loading', exact: true });
      if (!name.endsWith('-loading') && (await skeleton.count()) > 0) {
        await expect(skeleton).toHaveCount(0);
        await waitUntilSettled(page);
      }
      if (sceneMode === 'screenshot') await saveScreenshot(page, name, colorScheme, fontScale);
      else await assertAccessible(page, name);
    });
  },
});
