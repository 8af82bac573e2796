import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 140;

/** Drags a list row to the left, which reveals its Delete button. */
export async function swipeRowOpen(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.evaluate((element) => element.getBoundingClientRect());
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 12 });
  await mouse.up();
}
