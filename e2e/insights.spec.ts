import type { Page } from '@playwright/test';

import {
  BAR_CHART,
  DONUT_CHART,
  getChart,
  getPlotPosition,
  readCanvasColors,
  tapPlot,
  TREND_CHART,
} from './support/charts';
import { expect, test } from './support/fixtures';

/** The centres of two of the 12 monthly buckets from February 2026. */
const MAY_FRACTION = 3.5 / 12;
const SEPTEMBER_FRACTION = 7.5 / 12;
const DRAG_STEP_COUNT = 6;

type Position = { x: number; y: number };

async function dragFinger(page: Page, start: Position, end: Position) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const x = start.x + ((end.x - start.x) * step) / DRAG_STEP_COUNT;
    const y = start.y + ((end.y - start.y) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.use({ hasTouch: true });

test.beforeEach(({ app }) => app.open('/insights?scenario=sample'));

test('each chart draws the colours of its series', async ({ page }) => {
  const expectations = [
    { chart: getChart(page, TREND_CHART), colors: ['#0A7350', '#B52A20'] },
    { chart: getChart(page, BAR_CHART), colors: ['#0B8F87', '#5A6B85', '#D9620F'] },
    { chart: page.getByRole('group', { name: 'ROI per project' }), colors: ['#2A6FC0', '#D9620F'] },
    { chart: getChart(page, DONUT_CHART), colors: ['#2A6FC0', '#7A4BD8', '#CF2F7F', '#A87700'] },
  ];
  for (const { chart, colors } of expectations) {
    await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await expect.poll(() => readCanvasColors(chart)).toEqual(expect.arrayContaining(colors));
  }
});

test('a tap on the profit trend toggles a tooltip that names the release', async ({ page }) => {
  const chart = getChart(page, TREND_CHART);

  await tapPlot(chart, SEPTEMBER_FRACTION);
  await expect(page.getByRole('tooltip')).toHaveText(/^Sep 2026\+\$.*Inkwell 2\.0 shipped$/);

  await tapPlot(chart, SEPTEMBER_FRACTION);
  await expect(page.getByRole('tooltip')).toBeHidden();
});

test('a horizontal drag on a chart moves its tooltip', async ({ page }) => {
  const chart = getChart(page, BAR_CHART);

  await dragFinger(
    page,
    await getPlotPosition(chart, SEPTEMBER_FRACTION),
    await getPlotPosition(chart, MAY_FRACTION),
  );

  await expect(page.getByRole('tooltip')).toHaveText(/^May 2026Income \$.*Cost \$/);
});

test('a vertical drag on a chart scrolls the screen', async ({ page }) => {
  const chart = getChart(page, TREND_CHART);
  const start = await getPlotPosition(chart, MAY_FRACTION);
  const getChartTop = async () => (await chart.boundingBox()).y;
  const initialTop = await getChartTop();

  await dragFinger(page, start, { x: start.x, y: start.y - 150 });

  await expect.poll(getChartTop).toBeLessThan(initialTop - 50);
});
