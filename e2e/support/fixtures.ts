import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

/** Provides `app`, and fails the test on a page error or a request to another origin. */
export const test = base.extend<{ fontScale: number; app: AppDriver }>({
  fontScale: [1, { option: true }],
  app: async ({ page, context, baseURL, fontScale }, runTest) => {
    const violations: string[] = [];
    const appOrigin = new URL(baseURL).origin;
    page.on('pageerror', (error) => violations.push(`Page error: ${error.message}`));
    await context.route(
      (url) => url.origin !== appOrigin,
      (route) => {
        violations.push(`Request to another origin: ${route.request().url()}`);
        return route.abort();
      },
    );
    // A development server would otherwise reload the page when a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);

    await runTest(new AppDriver(page, fontScale));

    expect(violations).toEqual([]);
  },
});

export { expect };
