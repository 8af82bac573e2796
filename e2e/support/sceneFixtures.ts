import { join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { test as base, expect } from './fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
/** Longer than any transition in the app. */
const SETTLE_TIMEOUT_MS = 900;

async function saveScreenshot(page: Page, name: string, colorScheme: string) {
  const { width, height } = page.viewportSize();
  const fileName = `${name}-${width}x${height}-${colorScheme}.png`;
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, fileName) });
}

async function assertAccessible(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
  expect.soft(seriousViolations, `axe violations in ${name}`).toEqual([]);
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
  capture: async ({ page, sceneMode, colorScheme }, runTest) => {
    await runTest(async (name) => {
      await page.waitForTimeout(SETTLE_TIMEOUT_MS);
      if (sceneMode === 'screenshot') await saveScreenshot(page, name, colorScheme);
      else await assertAccessible(page, name);
    });
  },
});
