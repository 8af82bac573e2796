import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useTheme } from '@/contexts/ThemeContext';

function selectTone(roiPercent: number | null): Tone {
  if (roiPercent === null) return 'neutral';
  return roiPercent < 0 ? 'negative' : 'positive';
}

export function RoiBadge({ roiPercent }: { roiPercent: number | null }): ReactNode {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const { foreground, background } = TONES[selectTone(roiPercent)];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {roiPercent !== null && (
        <Icon
          name={roiPercent < 0 ? 'trending-down' : 'trending-up'}
          size={14}
          color={foreground}
        />
      )}
      <AppText variant="caption" weight="semibold" color={foreground}>
        {`ROI ${formatPercent(roiPercent)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: RADIUS.round,
  },
});
