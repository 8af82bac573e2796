import tinycolor from 'tinycolor2';

import type { Theme } from '@/constants/theme';

export interface ProjectColors {
  /** For dots, bars and lines. */
  solid: string;
  /** For a background on a card. */
  tint: string;
  /** For text on `tint` or on a card. */
  text: string;
}

const MIN_TEXT_CONTRAST = 4.6;
const MIN_LIGHT_SOLID_CONTRAST = 3;
/** Above the 3:1 minimum, at which saturated colours look dull on a dark card. */
const MIN_DARK_SOLID_CONTRAST = 6.4;
const TINT_PERCENT = 15;

const cache = new Map<string, ProjectColors>();

function raiseContrast(color: string, background: string, minContrast: number): string {
  const result = tinycolor(color);
  const lightnessStep = tinycolor(background).isDark() ? 2 : -2;
  while (tinycolor.readability(result, background) < minContrast) result.lighten(lightnessStep);
  return result.toHexString();
}

function deriveColors(color: string, { isDark, colors }: Theme): ProjectColors {
  const minSolidContrast = isDark ? MIN_DARK_SOLID_CONTRAST : MIN_LIGHT_SOLID_CONTRAST;
  const solid = raiseContrast(color, colors.cardBackground, minSolidContrast);
  const tint = tinycolor.mix(colors.cardBackground, solid, TINT_PERCENT).toHexString();
  return { solid, tint, text: raiseContrast(solid, tint, MIN_TEXT_CONTRAST) };
}

/** Returns the variants of a project's stored `color` for `theme`. */
export function getProjectColors(color: string, theme: Theme): ProjectColors {
  const key = `${color}:${theme.isDark}`;
  const projectColors = cache.get(key) ?? deriveColors(color, theme);
  cache.set(key, projectColors);
  return projectColors;
}
