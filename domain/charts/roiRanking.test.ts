import { createRoiScale, rankProjects } from './roiRanking';

function buildResult(id: string, incomeMinor: number, expenseMinor: number) {
  return { id, name: id, color: '#2A6FC0', incomeMinor, expenseMinor, timeCostMinor: 0 };
}

test('rankProjects sorts by ROI and puts zero-cost projects last', () => {
  const results = [
    buildResult('empty', 0, 0),
    buildResult('zeroCost', 900, 0),
    buildResult('loss', 0, 100),
    buildResult('gain', 300, 100),
  ];

  expect(rankProjects(results, results).map(({ id, roiPercent }) => [id, roiPercent])).toEqual([
    ['gain', 200],
    ['loss', -100],
    ['zeroCost', null],
    ['empty', null],
  ]);
});

test('rankProjects takes the amount to break even from the all-time results', () => {
  const [project] = rankProjects([buildResult('a', 300, 100)], [buildResult('a', 300, 1000)]);

  expect(project.breakEvenMinor).toBe(700);
});

test.each([
  ['contains every ordinary ROI', [184, 71, -78], -78, 184],
  ['truncates an ROI of 50,000 %', [50_000, 184, 71, -78], -78, 400],
  ['keeps ROIs that are all large', [9000, 5000, 3000], 0, 9000],
  ['keeps a single large ROI', [50_000], 0, 50_000],
  ['ends at zero for only losses', [-100, -20], -100, 0],
  ['has a positive length without any bar', [null, 0], 0, 100],
])('createRoiScale %s', (_, percents, minPercent, maxPercent) => {
  expect(createRoiScale(percents.map((roiPercent) => ({ roiPercent })))).toEqual({
    minPercent,
    maxPercent,
  });
});
