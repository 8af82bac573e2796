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
  const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Position[]) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const positions = Array.from({ length: DRAG_STEP_COUNT }, (_, index) => {
    const fraction = (index + 1) / DRAG_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
  // The events are queued together, so that a slow machine does not turn the drag into a long press.
  await Promise.all([
    dispatchTouch('touchStart', [start]),
    ...positions.map((position) => dispatchTouch('touchMove', [position])),
  ]);
  await dispatchTouch('touchEnd', []);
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

test('a vertical drag on a chart selects no bucket', async ({ page }) => {
  const start = await getPlotPosition(getChart(page, TREND_CHART), MAY_FRACTION);

  await dragFinger(page, start, { x: start.x, y: start.y + 70 });

  // A later tooltip on another chart shows that the drag has been processed.
  await page.getByRole('button', { name: /^ROI of Inkwell/ }).click();
  await expect(page.getByRole('tooltip')).toHaveText([/^InkwellProfit/]);
});
