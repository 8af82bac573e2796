import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { CashCard } from '@/components/money/CashCard';
import { FREQUENCY_LABELS } from '@/components/money/moneyLabels';
import { SPACING } from '@/constants/theme';
import type { RuleListItem } from '@/database/recurringRuleList';
import { calculateMonthlyTotals } from '@/domain/recurrence';
import { frequencySchema } from '@/domain/recurringRule';
import { groupItems } from '@/utils/collections';

import { RuleRow } from './RuleRow';

interface RuleListProps {
  rules: RuleListItem[];
  selectedId: string | null;
  onSelect: (ruleId: string) => void;
}

/** The monthly total, then one group of rules per frequency. */
export function RuleList({ rules, selectedId, onSelect }: RuleListProps): ReactNode {
  const rulesByFrequency = groupItems(rules, (rule) => rule.frequency);
  const frequencies = frequencySchema.options.filter((option) => rulesByFrequency.has(option));
  return (
    <>
      <CashCard title="Monthly total" totals={calculateMonthlyTotals(rules)} />
      {frequencies.map((frequency) => (
        <View key={frequency} style={styles.section}>
          <SectionHeader title={FREQUENCY_LABELS[frequency]} />
          <RowGroup>
            {rulesByFrequency.get(frequency)?.map((rule) => (
              <RuleRow
                key={rule.id}
                rule={rule}
                isSelected={rule.id === selectedId}
                onPress={() => onSelect(rule.id)}
              />
            ))}
          </RowGroup>
        </View>
      ))}
      {rulesByFrequency.has('yearly') && (
        <AppText variant="caption" weight="regular" color="textMuted" style={styles.footnote}>
          The monthly total includes a twelfth of each yearly amount.
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
