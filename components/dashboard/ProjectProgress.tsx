import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressTrack } from '@/components/common/ProgressTrack';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useLayout';

import type { CardProgress } from './projectCardLabels';

interface ProjectProgressProps {
  progress: CardProgress;
  /** A colour value. */
  color: string;
}

export function ProjectProgress({ progress, color }: ProjectProgressProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fraction, label, statusColor } = progress;
  return (
    <View style={isLargeText ? styles.stack : styles.row}>
      <ProgressTrack
        fraction={fraction}
        fillColor={statusColor ? colors[statusColor] : color}
        style={!isLargeText && styles.track}
      />
      <AppText variant="caption" color={statusColor ?? 'textMuted'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1 },
  stack: { gap: SPACING.sm },
});
