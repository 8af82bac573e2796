import type { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';
import { useTheme } from '@/contexts/ThemeContext';

export function BrandMark({ size = 42 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={BRAND_MARK.cornerRadius} fill={colors.trackerBackground} />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={colors.trackerText}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle {...BRAND_MARK.dot} fill={colors.trackerAccent} />
    </Svg>
  );
}
