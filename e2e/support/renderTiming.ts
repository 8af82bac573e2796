import type { Locator, Page } from '@playwright/test';

/** Shorter than the second between two ticks of a running timer. */
const IDLE_TIMEOUT_MS = 600;
const SCROLL_STEP = 400;

/** Records when the last click happened and when the page's content last changed. */
export async function installRenderTiming(page: Page) {
  await page.addInitScript(() => {
    const timing = { clickMs: 0, mutationMs: 0 };
    Object.assign(window, { timing });
    window.addEventListener('click', () => (timing.clickMs = performance.now()), true);
    new MutationObserver(() => (timing.mutationMs = performance.now())).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
}

/** Returns the time from the last click, or from the page load, to the last change of content. */
export async function measureRenderMs(expectedElement: Locator): Promise<number> {
  const page = expectedElement.page();
  const waitUntilIdle = () =>
    page.waitForFunction(
      (timeoutMs) =>
        performance.now() - Math.max(window.timing.mutationMs, window.timing.clickMs) > timeoutMs,
      IDLE_TIMEOUT_MS,
      { polling: 50 },
    );
  // Locators run in the page, so they are evaluated only after the work that is being timed.
  await waitUntilIdle();
  await expectedElement.first().waitFor();
  await waitUntilIdle();
  return page.evaluate(() => window.timing.mutationMs - window.timing.clickMs);
}

/** Returns the time to scroll the visible list by `distance`, one step per frame. */
export function measureScrollMs(page: Page, distance: number): Promise<number> {
  return page.evaluate(
    async ([targetOffset, step]) => {
      let list = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      const startMs = performance.now();
      while (list.scrollTop < targetOffset) {
        list.scrollTop += step;
        await new Promise(requestAnimationFrame);
      }
      return performance.now() - startMs;
    },
    [distance, SCROLL_STEP],
  );
}
