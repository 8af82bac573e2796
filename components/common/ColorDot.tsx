import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { getProjectColors } from '@/utils/projectColors';

interface ColorDotProps {
  /** A project's stored colour. */
  color: string;
  size?: number;
}

export function ColorDot({ color, size = 10 }: ColorDotProps): ReactNode {
  const { solid } = getProjectColors(color, useTheme());
  return <View style={{ width: size, height: size, borderRadius: size, backgroundColor: solid }} />;
}
