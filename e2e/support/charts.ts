import { expect, type Locator, type Page } from '@playwright/test';

export const TREND_CHART = /^(Profit per|Cumulative profit)/;
export const BAR_CHART = /^Income and cost\./;
export const DONUT_CHART = /^Time by activity\./;

export function getChart(page: Page, summary: RegExp): Locator {
  return page.getByRole('img', { name: summary });
}

/** Returns the distinct "#RRGGBB" colours of the canvas in `chart`. */
export async function readCanvasColors(chart: Locator): Promise<string[]> {
  // WebGL clears its drawing buffer after each frame, so the pixels come from a screenshot.
  const png = await chart.locator('canvas').first().screenshot();
  return chart.page().evaluate(async (base64) => {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    const colors = new Set<number>();
    for (let offset = 0; offset < data.length; offset += 4) {
      colors.add((data[offset] << 16) | (data[offset + 1] << 8) | data[offset + 2]);
    }
    return [...colors].map((color) => `#${color.toString(16).padStart(6, '0').toUpperCase()}`);
  }, png.toString('base64'));
}

/** Waits until the entrance animation of `chart` has ended. */
export async function waitForChart(chart: Locator) {
  await chart.locator('canvas').first().waitFor();
  await expect(chart.locator('[style*="transform-origin"]').first()).toHaveCSS('opacity', '1');
}

/** Returns the page position at `fraction` of the width of a chart's plot, at half its height. */
export async function getPlotPosition(chart: Locator, fraction: number) {
  await waitForChart(chart);
  await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const { x, y, width, height } = await chart.locator('canvas').boundingBox();
  return { x: x + fraction * width, y: y + height / 2 };
}

export async function tapPlot(chart: Locator, fraction: number) {
  const { x, y } = await getPlotPosition(chart, fraction);
  await chart.page().mouse.click(x, y);
}
