import { createNumberFormatter } from '@/utils/numberFormat';

import { describeBreakEven, describeReleases, formatShare } from './chartTexts';

const formatter = createNumberFormatter('en-US', 'USD');

function describeVersions(versions: string[]) {
  const releases = versions.map((version) => ({
    projectId: 'a',
    version,
    shippedOn: '2027-01-21',
  }));
  return describeReleases(releases, new Map([['a', { name: 'Inkwell' }]]), formatter);
}

test('describeReleases names each release, with or without a version', () => {
  expect(describeVersions(['2.0', ''])).toEqual([
    'Inkwell 2.0 shipped',
    'Inkwell shipped a release',
  ]);
});

test('describeReleases counts the releases after the third when there are more than four', () => {
  expect(describeVersions(['1', '2', '3', '4', '5']).slice(2)).toEqual([
    'Inkwell 3 shipped',
    'and 2 more releases',
  ]);
});

test.each([
  [[0], 'This project has broken even.'],
  [[0, 0], 'Every project has broken even.'],
  [[0, 814_000], 'Project 2 needs $8,140 more to break even overall.'],
  [[1000, 814_000], '2 projects need $8,150 more to break even overall.'],
])('describeBreakEven describes the amounts %j as "%s"', (amountsMinor, expectedText) => {
  const projects = amountsMinor.map((breakEvenMinor, index) => ({
    name: `Project ${index + 1}`,
    breakEvenMinor,
  }));

  expect(describeBreakEven(projects, formatter)).toBe(expectedText);
});

test('formatShare never shows a share as zero', () => {
  expect(formatShare({ label: '', value: 1, fraction: 0.001 }, formatter)).toMatch(/^<1\s%$/);
});
