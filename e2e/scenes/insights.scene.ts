import type { AppDriver } from '../support/AppDriver';
import {
  BAR_CHART,
  DONUT_CHART,
  getChart,
  tapPlot,
  TREND_CHART,
  waitForChart,
} from '../support/charts';
import { test } from '../support/sceneFixtures';

async function selectCustomRange(app: AppDriver, startDate: string, endDate: string) {
  await app.selectOption(/^Custom/);
  await app.pickDate('From', startDate);
  await app.pickDate('To', endDate);
  await app.pressButton('Use this range');
  await waitForChart(getChart(app.page, TREND_CHART));
}

function scrollToCard(app: AppDriver, title: string) {
  return app
    .getControl('heading', title)
    .locator('../..')
    .evaluate((card) => card.scrollIntoView());
}

test('insights with sample data', async ({ app, page, capture }) => {
  await app.open('/insights?scenario=sample');
  await waitForChart(getChart(page, TREND_CHART));
  await capture('insights-sample');
  await tapPlot(getChart(page, TREND_CHART), 7.5 / 12);
  await capture('insights-release-tooltip');

  await tapPlot(getChart(page, BAR_CHART), 0.8);
  await scrollToCard(app, 'Income and cost');
  await capture('insights-bar-tooltip');
  await tapPlot(getChart(page, DONUT_CHART), 0.95);
  await scrollToCard(app, 'Time by activity');
  await capture('insights-selected-activity');

  await app.pressButton(/^Profit trend/);
  await capture('insights-trend-sheet');
  await app.selectOption(/^Cumulative/);
  await app.selectOption('30 days');
  await capture('insights-cumulative');

  await app.pressButton(/^Earned per hour/);
  await capture('insights-explanation');
  await app.pressButton('Got it');

  await app.pressButton(/^Filter by project/);
  await capture('insights-project-sheet');
  await app.selectOption('Trailmark');
  await app.selectOption('All time');
  await scrollToCard(app, 'Profit trend');
  await capture('insights-only-losses');
});

test('insights with custom ranges', async ({ app, capture }) => {
  await app.open('/insights?scenario=sample');
  await waitForChart(getChart(app.page, TREND_CHART));
  await app.selectOption('Custom');
  await capture('insights-period-sheet');
  await app.pickDate('To', '2020-01-31');
  await capture('insights-period-invalid');
  await app.pickDate('From', '2020-01-01');
  await app.pressButton('Use this range');
  await app.getText('Nothing in this period').waitFor();
  await capture('insights-no-results');

  await selectCustomRange(app, '2027-01-21', '2027-01-21');
  await capture('insights-one-day');
  await selectCustomRange(app, '1970-01-01', '2099-12-31');
  await capture('insights-130-years');
});

test('insights with extreme data', async ({ app, page, capture }) => {
  await app.open('/insights?scenario=extreme');
  await app.selectOption('90 days');
  await tapPlot(getChart(page, TREND_CHART), 0.98);
  await capture('insights-extreme');
  await scrollToCard(app, 'ROI per project');
  await capture('insights-extreme-roi');

  await app.pressButton('All 40 projects');
  await waitForChart(page.getByRole('dialog'));
  await capture('insights-all-projects');
  await app.closeSheet();
  await app.pressButton(/^All \d+ activities/);
  await capture('insights-all-activities');
});

test('insights without data', async ({ app, capture }) => {
  await app.open('/insights');
  await app.getText('Log time or money to see insights').waitFor();
  await capture('insights-empty');
});

test('insights with unreadable storage', async ({ app, capture }) => {
  await app.open('/insights?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('insights-load-error');
});
