import type { Page } from '@playwright/test';

/** Longer than the delay before a skeleton appears, and shorter than one tick of a clock. */
const IDLE_FRAME_COUNT = 24;
/** Ends the wait on a screen that animates continuously, such as the Deep Work ring. */
const MAX_FRAME_COUNT = 120;

/**
 * Waits until the page has had no DOM change, scroll or animation for `IDLE_FRAME_COUNT` frames.
 * Counting frames instead of milliseconds makes the wait independent of the machine's load.
 */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async ([requiredFrameCount, frameLimit]) => {
      let idleFrameCount = 0;
      const resetCount = () => (idleFrameCount = 0);
      const observer = new MutationObserver(resetCount);
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      document.addEventListener('scroll', resetCount, true);
      for (let index = 0; index < frameLimit && idleFrameCount < requiredFrameCount; index += 1) {
        await new Promise(requestAnimationFrame);
        idleFrameCount += 1;
        if (document.getAnimations().some(({ playState }) => playState === 'running')) resetCount();
      }
      observer.disconnect();
      document.removeEventListener('scroll', resetCount, true);
    },
    [IDLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}
