import * as fc from 'fast-check';
import tinycolor from 'tinycolor2';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';

import { getProjectColors } from './projectColors';

const colorArbitrary = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const themeArbitrary = fc.constantFrom(LIGHT_THEME, DARK_THEME);

test('the solid variant of any colour has a contrast of at least 3:1 on a card', async () => {
  await fc.assert(
    fc.property(colorArbitrary, themeArbitrary, (color, theme) => {
      const { solid } = getProjectColors(color, theme);
      expect(tinycolor.readability(solid, theme.colors.cardBackground)).toBeGreaterThanOrEqual(3);
    }),
  );
});

test('the text variant of any colour has a contrast of at least 4.5:1 on its tint', async () => {
  await fc.assert(
    fc.property(colorArbitrary, themeArbitrary, (color, theme) => {
      const { text, tint } = getProjectColors(color, theme);
      expect(tinycolor.readability(text, tint)).toBeGreaterThanOrEqual(4.5);
    }),
  );
});
