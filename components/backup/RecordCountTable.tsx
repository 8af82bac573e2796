import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { RecordCounts, RecordKind } from '@/domain/recordKinds';
import { useIsLargeText } from '@/hooks/useLayout';
import { NO_VALUE } from '@/utils/numberFormat';

const ROWS: { kind: RecordKind; label: string }[] = [
  { kind: 'projects', label: 'Projects' },
  { kind: 'activities', label: 'Activities' },
  { kind: 'timeEntries', label: 'Time entries' },
  { kind: 'deepWorkSessions', label: 'Deep Work' },
  { kind: 'transactions', label: 'Transactions' },
  { kind: 'recurringRules', label: 'Recurring' },
  { kind: 'releases', label: 'Releases' },
];

function Cell(textProps: AppTextProps): ReactNode {
  return (
    <AppText isTabular numberOfLines={1} adjustsFontSizeToFit style={styles.cell} {...textProps} />
  );
}

interface RecordCountTableProps {
  /** Null when the current data cannot be read. */
  currentCounts: RecordCounts | null;
  backupCounts: RecordCounts;
}

export function RecordCountTable({
  currentCounts,
  backupCounts,
}: RecordCountTableProps): ReactNode {
  const { formatNumber } = useFormatter();
  const labelStyle = useIsLargeText() ? styles.stackedLabel : styles.label;
  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={labelStyle} />
        {['Now', 'Backup'].map((heading) => (
          <Cell key={heading} variant="caption" color="textMuted">
            {heading}
          </Cell>
        ))}
      </View>
      {ROWS.map(({ kind, label }) => {
        const currentText = currentCounts && formatNumber(currentCounts[kind]);
        const backupText = formatNumber(backupCounts[kind]);
        const isDecrease = backupCounts[kind] < (currentCounts?.[kind] ?? 0);
        return (
          <View
            key={kind}
            accessible
            role="group"
            aria-label={`${label}: ${currentText ?? 'unknown'} now, ${backupText} in the backup`}
            style={styles.row}
          >
            <AppText variant="label" weight="medium" style={labelStyle}>
              {label}
            </AppText>
            <Cell variant="label" weight="regular" color="textMuted">
              {currentText ?? NO_VALUE}
            </Cell>
            <Cell variant="label" color={isDecrease ? 'negative' : 'text'}>
              {backupText}
            </Cell>
          </View>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 9,
  },
  label: { width: '48%' },
  stackedLabel: { width: '100%' },
  cell: { flex: 1, minWidth: '20%', textAlign: 'right' },
});
