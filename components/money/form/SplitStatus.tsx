import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FieldError } from '@/components/common/FieldError';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ParsedSplit } from '@/domain/splitInput';

/** The live check that the shares total 100 %. */
export function SplitStatus({ split }: { split: ParsedSplit }): ReactNode {
  const { formatPercent } = useFormatter();
  const { shares, remainingBp, error } = split;

  if (error === null) {
    return (
      <View style={styles.valid}>
        <Icon name="checkmark-circle" size={16} color="positive" />
        <AppText variant="caption" color="positive">
          Shares total 100 %
        </AppText>
      </View>
    );
  }
  const differenceText = formatPercent(Math.abs(remainingBp) / 100, 2);
  return (
    <View style={styles.invalid}>
      <FieldError message={error} style={styles.error} />
      {shares.length > 0 && remainingBp !== 0 && (
        <AppText variant="caption" color="negative">
          {`${differenceText} ${remainingBp > 0 ? 'left' : 'over'}`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valid: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  invalid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  error: { maxWidth: '100%' },
});
