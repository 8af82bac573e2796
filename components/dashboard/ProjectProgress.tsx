import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressTrack } from '@/components/common/ProgressTrack';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import type { CardProgress } from './projectCardLabels';

interface ProjectProgressProps {
  progress: CardProgress;
  /** A colour value. */
  color: string;
}

export function ProjectProgress({ progress, color }: ProjectProgressProps): ReactNode {
  const { colors } = useTheme();
  const { fraction, label, statusColor } = progress;
  return (
    <View style={styles.row}>
      <ProgressTrack
        fraction={fraction}
        fillColor={statusColor ? colors[statusColor] : color}
        style={styles.track}
      />
      <AppText variant="caption" color={statusColor ?? 'textMuted'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1 },
  label: { maxWidth: '75%', textAlign: 'right' },
});
