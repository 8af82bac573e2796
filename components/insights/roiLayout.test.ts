import { TEXT_STYLES } from '@/constants/theme';

import { BAR_HEIGHT, selectRoiLayout } from './roiLayout';

const PHONE_CHART_WIDTH = 329;
const SMALL_PHONE_CHART_WIDTH = 256;
const LONG_NAME = 'Newsletter analytics';

test('the bars are between the names and the values when every name fits', () => {
  const layout = selectRoiLayout(['Inkwell', 'Habit tracker'], PHONE_CHART_WIDTH, 1);

  expect(layout.barInsets).toEqual({ left: layout.maxNameWidth, right: layout.maxValueWidth });
});

test.each([
  ['one long name', LONG_NAME, PHONE_CHART_WIDTH, 1],
  ['a narrow chart', 'Habit tracker', SMALL_PHONE_CHART_WIDTH, 1],
  ['large text', 'Habit tracker', PHONE_CHART_WIDTH, 1.35],
])('with %s, the bars take the full width', (_, name, chartWidth, fontScale) => {
  const layout = selectRoiLayout(['Inkwell', name], chartWidth, fontScale);

  expect(layout.barInsets).toEqual({ left: 0, right: 0 });
});

test.each([1, 1.35, 2])('at a font scale of %d, a long name fits above its bar', (fontScale) => {
  const { rowHeight } = selectRoiLayout([LONG_NAME], PHONE_CHART_WIDTH, fontScale);

  expect(TEXT_STYLES.label.lineHeight * fontScale).toBeLessThan((rowHeight - BAR_HEIGHT) / 2);
});
