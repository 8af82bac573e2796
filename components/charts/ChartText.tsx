import type { ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';

/** Text on a plot scales less than other text, because the plot does not grow with it. */
export const MAX_CHART_FONT_SCALE = 1.4;

/** Labels are native text: Skia's has no font fallback for currency symbols and emoji. */
export function ChartText(props: AppTextProps): ReactNode {
  return (
    <AppText
      variant="micro"
      color="textMuted"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
      {...props}
    />
  );
}
