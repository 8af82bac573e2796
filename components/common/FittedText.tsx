import type { ReactNode } from 'react';

import { TEXT_STYLES, type TextVariant } from '@/constants/theme';

import { AppText, type AppTextProps } from './AppText';

interface FittedTextProps extends AppTextProps {
  variant: TextVariant;
  /** The number of characters that fit at the variant's size. Longer text is scaled down. */
  fullSizeLength: number;
  children: string;
}

/** A large figure that stays on one line. */
export function FittedText({ fullSizeLength, style, ...textProps }: FittedTextProps): ReactNode {
  const { fontSize, letterSpacing } = TEXT_STYLES[textProps.variant];
  const scale = Math.min(1, fullSizeLength / textProps.children.length);
  return (
    <AppText
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[{ fontSize: fontSize * scale, letterSpacing: letterSpacing * scale }, style]}
      {...textProps}
    />
  );
}
