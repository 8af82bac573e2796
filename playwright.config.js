const { defineConfig } = require('@playwright/test');

const { LAUNCH_OPTIONS, PREVIEW_URL, WEB_SERVER } = require('./e2e/support/environment');

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 393, height: 852 },
  portrait: { width: 834, height: 1194 },
  tablet: { width: 1194, height: 834 },
};

function createFlowProject(size) {
  return { name: `test-${size}`, testMatch: '*.spec.ts', use: { viewport: VIEWPORTS[size] } };
}

function createSceneProject(namePrefix, sceneMode, size, colorScheme, fontScale = 1) {
  return {
    name: `${namePrefix}-${size}-${colorScheme}`,
    testMatch: 'scenes/*.scene.ts',
    use: { viewport: VIEWPORTS[size], colorScheme, sceneMode, fontScale },
  };
}

module.exports = defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  webServer: WEB_SERVER,
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: LAUNCH_OPTIONS,
    screenshot: 'only-on-failure',
  },
  projects: [
    createFlowProject('phone'),
    createFlowProject('tablet'),
    createSceneProject('test-axe', 'accessibility', 'phone', 'light'),
    createSceneProject('test-axe', 'accessibility', 'tablet', 'dark'),
    createSceneProject('screenshots', 'screenshot', 'phone', 'light'),
    createSceneProject('screenshots', 'screenshot', 'phone', 'dark'),
    createSceneProject('screenshots', 'screenshot', 'tablet', 'light'),
    createSceneProject('screenshots', 'screenshot', 'tablet', 'dark'),
    createSceneProject('screenshots', 'screenshot', 'small', 'light'),
    createSceneProject('screenshots', 'screenshot', 'portrait', 'light'),
    createSceneProject('large-text', 'screenshot', 'phone', 'light', 2),
    {
      name: 'benchmark',
      testMatch: '*.bench.ts',
      timeout: 900_000,
      use: { viewport: VIEWPORTS.phone },
    },
  ],
});
