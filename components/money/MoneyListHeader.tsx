import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ALL_PROJECTS_LABEL, ProjectFilterSheet } from '@/components/common/overlay/ProjectSheet';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TextButton } from '@/components/common/TextButton';
import { useToday } from '@/contexts/LocaleContext';
import type { MoneySummary } from '@/database/moneySummary';
import type { TransactionFilter } from '@/database/transactionList';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/utils/dateFormat';

import { CashCard } from './CashCard';
import { RecurringLink } from './RecurringLink';

const TYPE_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expenses' },
] as const;

interface MoneyListHeaderProps {
  summary: MoneySummary;
  filter: TransactionFilter;
  onChangeFilter: (filter: TransactionFilter) => void;
}

/** The filters and the month's totals. A search hides the totals to make room for its results. */
export function MoneyListHeader({
  summary: { projects, rules, monthTotals },
  filter,
  onChangeFilter,
}: MoneyListHeaderProps): ReactNode {
  const today = useToday();
  const projectSheet = useDisclosure();
  const project = projects.find(({ id }) => id === filter.projectId);
  const projectLabel = project?.name ?? ALL_PROJECTS_LABEL;
  const projectButtonProps = {
    label: projectLabel,
    accessibilityLabel: `Filter by project, ${projectLabel}`,
    onPress: projectSheet.open,
  };

  return (
    <>
      <SegmentedControl
        label="Filter by type"
        options={TYPE_OPTIONS}
        value={filter.type ?? 'all'}
        onChange={(type) => onChangeFilter({ ...filter, type: type === 'all' ? null : type })}
      />
      {filter.searchText.trim() === '' ? (
        <>
          <CashCard title={`Cash profit · ${formatDate(today, 'MMMM')}`} totals={monthTotals}>
            <TextButton {...projectButtonProps} isDropdown isInline />
          </CashCard>
          <RecurringLink rules={rules} showsTotal={project === undefined} />
        </>
      ) : (
        <View style={styles.chips}>
          <Chip {...projectButtonProps} kind="dropdown" isSelected={project !== undefined} />
        </View>
      )}
      <ProjectFilterSheet
        isOpen={projectSheet.isOpen}
        onClose={projectSheet.close}
        projects={projects}
        value={filter.projectId}
        onChange={(projectId) => onChangeFilter({ ...filter, projectId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row' },
});
