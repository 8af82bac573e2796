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
import { groupItems } from '@/utils/collections';

import { RuleRow } from './RuleRow';

interface RuleSectionProps {
  title: string;
  rules: RuleListItem[] | undefined;
  footnote?: string;
}

function RuleSection({ title, rules, footnote }: RuleSectionProps): ReactNode {
  if (!rules) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      <RowGroup>
        {rules.map((rule) => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </RowGroup>
      {footnote !== undefined && (
        <AppText variant="caption" weight="regular" color="textMuted" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** The monthly total, then one group of rules per frequency. */
export function RuleList({ rules }: { rules: RuleListItem[] }): ReactNode {
  const rulesByFrequency = groupItems(rules, (rule) => rule.frequency);
  return (
    <>
      <CashCard title="Monthly total" totals={calculateMonthlyTotals(rules)} />
      <RuleSection title={FREQUENCY_LABELS.monthly} rules={rulesByFrequency.get('monthly')} />
      <RuleSection
        title={FREQUENCY_LABELS.yearly}
        rules={rulesByFrequency.get('yearly')}
        footnote="The monthly total includes a twelfth of each yearly amount."
      />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});
