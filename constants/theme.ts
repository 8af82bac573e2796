import type { TextStyle } from 'react-native';

const LIGHT_COLORS = {
  screenBackground: '#F4F6FA',
  cardBackground: '#FFFFFF',
  navigationBackground: '#FFFFFF',
  controlBackground: '#E9EEF5',
  selectedControlBackground: '#FFFFFF',
  divider: '#DEE4EC',
  scrim: 'rgba(11, 16, 23, 0.48)',
  text: '#132030',
  textMuted: '#566476',
  textOnAccent: '#FFFFFF',
  accent: '#2A66A6',
  accentTint: '#E5EFFA',
  positive: '#0A7350',
  positiveTint: '#E4F6EE',
  negative: '#B52A20',
  negativeTint: '#FDECEA',
  warning: '#8F5400',
  warningTint: '#FFF4DE',
  trackerBackground: '#132030',
  /** Reserved for a live tracker. */
  trackerAccent: '#F2B544',
  trackerText: '#FFFFFF',
  trackerTextMuted: '#B9C5D6',
  textOnTrackerAccent: '#132030',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...LIGHT_COLORS,
  screenBackground: '#0B1017',
  cardBackground: '#151C26',
  navigationBackground: '#1C2531',
  controlBackground: '#212B38',
  selectedControlBackground: '#39475A',
  divider: '#2A3543',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#EAF0F7',
  textMuted: '#9CA9BA',
  textOnAccent: '#0B1017',
  accent: '#8CBDF0',
  accentTint: '#16283E',
  positive: '#58D6A1',
  positiveTint: '#0F2B21',
  negative: '#F7988F',
  negativeTint: '#321816',
  warning: '#F5C461',
  warningTint: '#2F2510',
  trackerBackground: '#1D2E45',
};

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; control: string; floating: string };
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: '0 4px 14px rgba(19, 32, 48, 0.06)',
    control: '0 1px 3px rgba(19, 32, 48, 0.12)',
    floating: '0 8px 24px rgba(19, 32, 48, 0.16)',
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.12)',
    control: '0 1px 3px rgba(0, 0, 0, 0.3)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
};

/** A status colour with its background. */
export const TONES = {
  neutral: { foreground: 'textMuted', background: 'controlBackground' },
  accent: { foreground: 'accent', background: 'accentTint' },
  positive: { foreground: 'positive', background: 'positiveTint' },
  negative: { foreground: 'negative', background: 'negativeTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Each weight is its own family. Never set `fontWeight`: Android would use the system font. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  headline: { fontFamily: bold, fontSize: 36, lineHeight: 44, letterSpacing: -1 },
  screenTitle: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  label: { fontFamily: semibold, fontSize: 15, lineHeight: 20, letterSpacing: -0.15 },
  caption: { fontFamily: medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.05 },
  micro: { fontFamily: medium, fontSize: 11, lineHeight: 14, letterSpacing: 0 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const MAX_FONT_SCALE = 2;

/** For pinned headers and rows of tabs or segments, which can neither wrap nor scroll. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 26, xxl: 42 } as const;

export const RADIUS = { control: 12, group: 16, card: 20, sheet: 26, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const HEADER_HEIGHT = MIN_TOUCH_SIZE + SPACING.md;

/** Maximum width of forms and sheets. */
export const MAX_FORM_WIDTH = 560;

export const TRANSITION_MS = 200;
