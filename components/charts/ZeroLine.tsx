import { Line, type SkPoint } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** A Skia element. */
export function ZeroLine({ start, end }: { start: SkPoint; end: SkPoint }): ReactNode {
  return (
    <Line p1={start} p2={end} color={useTheme().colors.textMuted} opacity={0.6} strokeWidth={1} />
  );
}
