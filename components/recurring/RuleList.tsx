import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { LayoutAnimationConfig } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { ROW_ANIMATIONS } from '@/components/list/rowAnimations';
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
  selectedId: string | undefined;
  onSelect: (ruleId: string) => void;
}

/** The monthly total, then one group of rules per frequency. */
export function RuleList({ rules, selectedId, onSelect }: RuleListProps): ReactNode {
  const rulesByFrequency = groupItems(rules, (rule) => rule.frequency);
  const frequencies = frequencySchema.options.filter((option) => rulesByFrequency.has(option));
  return (
    <LayoutAnimationConfig skipEntering>
      <CashCard title="Monthly total" totals={calculateMonthlyTotals(rules)} />
      {frequencies.map((frequency) => (
        <Animated.View key={frequency} layout={ROW_ANIMATIONS.layout} style={styles.section}>
          <SectionHeader title={FREQUENCY_LABELS[frequency]} />
          <RowGroup>
            {rulesByFrequency.get(frequency)?.map((rule) => (
              <Animated.View key={rule.id} {...ROW_ANIMATIONS}>
                <RuleRow
                  rule={rule}
                  isSelected={rule.id === selectedId}
                  onPress={() => onSelect(rule.id)}
                />
              </Animated.View>
            ))}
          </RowGroup>
        </Animated.View>
      ))}
      {rulesByFrequency.has('yearly') && (
        <AppText variant="caption" weight="regular" color="textMuted" style={styles.footnote}>
          The total includes a twelfth of each yearly amount.
        </AppText>
      )}
    </LayoutAnimationConfig>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
