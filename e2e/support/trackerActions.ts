import type { Locator } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const TIMER_BANNER_LABEL = /\d:\d\d:\d\d/;

type TrackerMenuItem = 'Start timer' | 'Deep Work';

/** A trial click also scrolls `element` out from under a sheet's pinned header or footer. */
export function scrollUntilUncovered(element: Locator) {
  return element.click({ trial: true });
}

/** Presses an item of the open Add sheet, and waits until that sheet has been removed. */
export async function selectAddMenuItem(app: AppDriver, menuItem: TrackerMenuItem) {
  await app.pressButton(menuItem);
  const addSheet = app.page.getByRole('dialog', { name: 'Add', includeHidden: true });
  await addSheet.waitFor({ state: 'detached' });
}

export async function openTrackerSheet(app: AppDriver, menuItem: TrackerMenuItem) {
  await app.pressButton('Add');
  await selectAddMenuItem(app, menuItem);
}

export async function submitTimerSetup(app: AppDriver) {
  await app.pressButton('Start timer');
  await app.getControl('button', TIMER_BANNER_LABEL).waitFor();
}

export async function submitSessionSetup(app: AppDriver) {
  await app.pressButton('Start Deep Work');
  await app.getControl('button', 'Pause').waitFor();
}
