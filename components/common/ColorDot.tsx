import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { getProjectColors } from '@/utils/projectColors';

interface ColorDotProps {
  /** A project's stored colour. */
  color: string;
  size?: number;
  /** True on a selected chip or item, whose background is that of the opposite theme. */
  isInverted?: boolean;
}

export function ColorDot({ color, size = 10, isInverted = false }: ColorDotProps): ReactNode {
  const isBackgroundDark = useTheme().isDark !== isInverted;
  const { solid } = getProjectColors(color, isBackgroundDark ? DARK_THEME : LIGHT_THEME);
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: solid }} />;
}
