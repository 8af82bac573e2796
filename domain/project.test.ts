import { PROJECT_COLORS } from '@/constants/projectColors';

import { selectProjectColor } from './project';

const PALETTE = PROJECT_COLORS.map(({ hex }) => hex);

test('selectProjectColor returns the first unused colour', () => {
  expect(selectProjectColor([PALETTE[0], PALETTE[2]])).toBe(PALETTE[1]);
});

test('selectProjectColor repeats the palette when every colour is used', () => {
  expect(selectProjectColor([...PALETTE, PALETTE[0]])).toBe(PALETTE[1]);
});
