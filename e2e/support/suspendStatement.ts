import type { Page } from '@playwright/test';

/**
 * Suspends the next SQLite worker message that contains `sql`, so that a progress state stays on
 * screen. Returns the function that sends the message.
 */
export async function suspendStatement(page: Page, sql: string) {
  const suspension = await page.evaluateHandle((fragment) => {
    const { promise, resolve } = Promise.withResolvers<void>();
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (message) {
      if (!JSON.stringify(message).includes(fragment)) return postMessage.call(this, message);
      Worker.prototype.postMessage = postMessage;
      void promise.then(() => this.postMessage(message));
    };
    return { resolve };
  }, sql);
  return () => suspension.evaluate(({ resolve }) => resolve());
}
