import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { ProgressTrack } from '@/components/common/ProgressTrack';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { Share } from '@/domain/charts/shares';
import { useFontScale, useIsLargeText } from '@/hooks/useLayout';
import { getProjectColors } from '@/utils/projectColors';

import { formatShare } from './chartTexts';

/** Fits "100 %" at the default text size, so that every track has the same length. */
const PERCENT_WIDTH = 42;

interface ShareListProps {
  shares: Share[];
  formatValue: (value: number) => string;
  /** Returns a colour of the project palette. */
  getColor: (index: number) => string;
  columnCount?: number;
}

/** Each share with its value, its percentage and a track. */
export function ShareList({
  shares,
  formatValue,
  getColor,
  columnCount = 1,
}: ShareListProps): ReactNode {
  const theme = useTheme();
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const percentStyle = [styles.percent, { minWidth: PERCENT_WIDTH * useFontScale() }];
  return (
    <Grid columnCount={columnCount} gap={columnCount === 1 ? SPACING.lg : SPACING.xl}>
      {shares.map((share, index) => (
        <View key={index} accessible style={styles.item}>
          <View style={!isLargeText && styles.texts}>
            <AppText variant="label" weight="medium" style={!isLargeText && styles.label}>
              {share.label}
            </AppText>
            <AppText variant="label" isTabular>
              {formatValue(share.value)}
            </AppText>
          </View>
          <View style={styles.share}>
            <ProgressTrack
              fraction={share.fraction}
              fillColor={getProjectColors(getColor(index), theme).solid}
              style={styles.track}
            />
            <AppText variant="caption" color="textMuted" isTabular style={percentStyle}>
              {formatShare(share, formatter)}
            </AppText>
          </View>
        </View>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  item: { gap: 2 },
  texts: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  label: { flex: 1 },
  share: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  track: { flex: 1 },
  percent: { textAlign: 'right' },
});
