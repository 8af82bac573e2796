import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { ProgressTrack } from '@/components/common/ProgressTrack';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';

interface ProgressCardProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressCard({ label, fraction }: ProgressCardProps): ReactNode {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const percent = Math.floor(fraction * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <View style={styles.row}>
        <ActivityIndicator color={colors.accent} aria-hidden />
        <AppText weight="medium" style={styles.label}>
          {label}
        </AppText>
        <AppText color="textMuted" isTabular>
          {formatPercent(percent)}
        </AppText>
      </View>
      <ProgressTrack fraction={fraction} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
