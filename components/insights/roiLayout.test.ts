import { TEXT_STYLES } from '@/constants/theme';

import { BAR_HEIGHT, selectRoiLayout } from './roiLayout';

test('at the default text size, the bars are between the name and the value', () => {
  const { barInsets, nameWidth, valueWidth } = selectRoiLayout(1);

  expect(barInsets).toEqual({ left: nameWidth, right: valueWidth });
});

test.each([1.35, 2])('at a font scale of %d, the name fits above the bar', (fontScale) => {
  const { rowHeight, textAlignment } = selectRoiLayout(fontScale);

  expect(textAlignment).toBe('flex-start');
  expect(TEXT_STYLES.label.lineHeight * fontScale).toBeLessThan((rowHeight - BAR_HEIGHT) / 2);
});
