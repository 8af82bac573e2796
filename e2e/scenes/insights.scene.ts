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
import { suspendStatement } from '../support/suspendStatement';

async function selectCustomRange(app: AppDriver, startDate: string, endDate: string) {
  await app.selectOption(/^Custom/);
  await app.pickDate('From', startDate);
  await app.pickDate('To', endDate);
  await app.pressButton('Use this range');
}

function scrollToCard(app: AppDriver, title: string) {
  return app
    .getControl('heading', title)
    .locator('../..')
    .evaluate((card) => card.scrollIntoView());
}

test('insights with sample data', async ({ app, page, capture }) => {
  await app.open('/?scenario=sample');
  const resumeQuery = await suspendStatement(page, 'SELECT 1 FROM completed_time_entries UNION');
  await app.openTab('Insights');
  await app.getControl('progressbar', 'Loading').waitFor();
  await capture('insights-loading');
  await resumeQuery();
  await waitForChart(getChart(page, TREND_CHART));
  await capture('insights-sample');
  await tapPlot(getChart(page, TREND_CHART), 7.5 / 12);
  await capture('insights-release-tooltip');

  await tapPlot(getChart(page, BAR_CHART), 0.8);
  await scrollToCard(app, 'Income and cost');
  await capture('insights-bar-tooltip');
  await app.pressButton(/^ROI of Icon Kit/);
  await scrollToCard(app, 'ROI per project');
  await capture('insights-roi-tooltip');
  await tapPlot(getChart(page, DONUT_CHART), 0.95);
  await scrollToCard(app, 'Time by activity');
  await capture('insights-selected-activity');

  await app.pressButton(/^Profit trend/);
  await capture('insights-trend-sheet');
  await app.selectOption(/^Cumulative/);
  await app.selectOption('30 days');
  await waitForChart(getChart(page, /^Income and cost\..* of 30\sdays/));
  await capture('insights-cumulative');

  await app.pressButton(/^Earned per hour/);
  await capture('insights-explanation');
  await app.pressButton('Got it');

  await app.pressButton(/^Filter by project/);
  await capture('insights-project-sheet');
  await app.selectOption('Trailmark');
  await app.selectOption('All time');
  await waitForChart(getChart(page, /^Income and cost\..* of 13\smonths/));
  await scrollToCard(app, 'Profit trend');
  await capture('insights-only-losses');
});

test('insights with custom ranges', async ({ app, page, capture }) => {
  await app.open('/insights?scenario=sample');
  await waitForChart(getChart(page, TREND_CHART));
  await app.selectOption('Custom');
  await capture('insights-period-sheet');
  await app.pickDate('To', '2020-01-31');
  await capture('insights-period-invalid');
  await app.pickDate('From', '2020-01-01');
  await app.pressButton('Use this range');
  await app.getText('Nothing in this period').waitFor();
  await capture('insights-no-results');

  await selectCustomRange(app, '2027-01-21', '2027-01-21');
  await waitForChart(getChart(page, /^Profit per day/));
  await capture('insights-one-day');
  await selectCustomRange(app, '1970-01-01', '2099-12-31');
  await waitForChart(getChart(page, /^Income and cost\..* of 13\sdecades/));
  await capture('insights-130-years');
});

test('insights with extreme data', async ({ app, page, capture }) => {
  await app.open('/insights?scenario=extreme');
  await app.selectOption('90 days');
  await tapPlot(getChart(page, /^Profit per week/), 0.98);
  await page.getByRole('tooltip').waitFor();
  await capture('insights-extreme');
  await scrollToCard(app, 'ROI per project');
  await capture('insights-extreme-roi');

  await app.pressButton('All 40 projects');
  await waitForChart(page.getByRole('dialog'));
  await capture('insights-all-projects');
  await app
    .getText(/ to break even$/)
    .nth(2)
    .scrollIntoViewIfNeeded();
  await capture('insights-all-projects-break-even');
  await app.closeSheet();
  await app.pressButton(/^All \d+ activities/);
  await capture('insights-all-activities');
});

test('insights without data', async ({ app, capture }) => {
  await app.open('/insights');
  await app.getText('Log time or money to see insights').waitFor();
  await capture('insights-empty');
  await app.pressButton('New project');
  await app.fillField('Name', 'Inkwell');
  await app.pressButton('Save project');
  await app.getControl('button', 'Add an expense or income').waitFor();
  await capture('insights-no-records');
});

test('insights with unreadable storage', async ({ app, capture }) => {
  await app.open('/insights?storage=unreadable');
  await app.getControl('button', 'Try again').waitFor();
  await capture('insights-load-error');
});
