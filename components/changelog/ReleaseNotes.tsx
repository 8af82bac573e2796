import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import type { Release } from '@/domain/release';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';

export const WHY_LABEL = 'Why it mattered';

/** Longer text is truncated. The release form shows all of it. */
const MAX_LINE_COUNTS = { whatShipped: 10, why: 5 };

/** A release's two texts. On tablets they are side by side, which keeps their lines short. */
export function ReleaseNotes({
  whatShipped,
  why,
}: Pick<Release, 'whatShipped' | 'why'>): ReactNode {
  const styles = useStyles();
  const hasColumns = useLayoutSize() !== 'compact';
  return (
    <View style={hasColumns ? styles.columns : styles.stack}>
      <AppText
        variant="label"
        weight="regular"
        numberOfLines={MAX_LINE_COUNTS.whatShipped}
        style={hasColumns && styles.firstColumn}
      >
        {whatShipped}
      </AppText>
      {why !== '' && (
        <View style={hasColumns && styles.secondColumn}>
          <AppText variant="caption" weight="semibold" color="textMuted">
            {WHY_LABEL}
          </AppText>
          <AppText
            variant="label"
            weight="regular"
            color="textMuted"
            numberOfLines={MAX_LINE_COUNTS.why}
          >
            {why}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: { gap: SPACING.sm },
  columns: { flexDirection: 'row', gap: SPACING.lg },
  firstColumn: { flex: 1 },
  secondColumn: {
    flex: 1,
    paddingLeft: SPACING.lg,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.divider,
  },
}));
