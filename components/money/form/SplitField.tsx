import { Fragment, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Divider } from '@/components/common/Divider';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { RADIUS, SPACING } from '@/constants/theme';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { createAmountInputSchema } from '@/domain/money';
import type { Project } from '@/domain/project';
import {
  changeSplitMode,
  parseSplit,
  previewSplitAmounts,
  selectSplitProjects,
} from '@/domain/splitInput';
import { listProjectChoices, type TransactionFormValues } from '@/domain/transactionForm';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { ShareBar } from './ShareBar';
import { SplitRow } from './SplitRow';
import { SplitStatus } from './SplitStatus';

const MODE_OPTIONS = [
  { value: 'equal', label: 'Equally' },
  { value: 'percent', label: 'Percent' },
] as const;

/** Divides an expense between projects. The order of the rows is the order that is stored. */
export function SplitField({ projects }: { projects: Project[] }): ReactNode {
  const styles = useStyles();
  const { decimalSeparator } = useDeviceLocale();
  const amountText = useWatch<TransactionFormValues, 'amount'>({ name: 'amount' });
  const { field } = useController<TransactionFormValues, 'split'>({ name: 'split' });
  const { value: split, onChange: setSplit } = field;
  const selectedIds = split.rows.map((row) => row.projectId);
  const [initialIds] = useState(selectedIds);

  const choices = listProjectChoices(projects, initialIds);
  const parsedSplit = parseSplit(split, decimalSeparator);
  const amountMinor = createAmountInputSchema(decimalSeparator).safeParse(amountText).data ?? 0;
  const amountsMinor = previewSplitAmounts(amountMinor, parsedSplit);
  const rows = choices.map((project) => {
    const index = selectedIds.indexOf(project.id);
    return {
      project,
      shareBp: parsedSplit.shares[index]?.shareBp ?? 0,
      amountMinor: amountsMinor[index],
      percentText: split.mode === 'percent' ? split.rows[index]?.percentText : undefined,
    };
  });

  function toggleProject(toggledId: string): void {
    const projectIds = choices
      .map((project) => project.id)
      .filter((id) => (id === toggledId ? !selectedIds.includes(id) : selectedIds.includes(id)));
    setSplit(selectSplitProjects(split, projectIds, decimalSeparator));
  }

  function changePercent(projectId: string, percentText: string): void {
    const changedRows = split.rows.with(selectedIds.indexOf(projectId), { projectId, percentText });
    setSplit({ ...split, rows: changedRows });
  }

  // A selected project can be deleted or archived while the form stays open in the editor pane.
  const unlistedId = selectedIds.find((id) => !choices.some((project) => project.id === id));
  const deselectProject = useEffectEvent(toggleProject);
  useEffect(() => {
    if (unlistedId) deselectProject(unlistedId);
  }, [unlistedId]);

  return (
    <View style={styles.group}>
      {choices.length === 1 && (
        <View style={styles.summary}>
          <AppText role="heading" weight="semibold">
            Project
          </AppText>
        </View>
      )}
      {choices.length > 1 && (
        <View style={styles.summary}>
          <View style={styles.header}>
            <AppText role="heading" weight="semibold">
              Split
            </AppText>
            <SegmentedControl
              label="Split method"
              options={MODE_OPTIONS}
              value={split.mode}
              onChange={(mode) => setSplit(changeSplitMode(split, mode, decimalSeparator))}
              style={styles.mode}
            />
          </View>
          <ShareBar shares={rows} />
          <SplitStatus split={parsedSplit} />
        </View>
      )}
      {rows.map((row, index) => (
        <Fragment key={row.project.id}>
          {index > 0 && <Divider />}
          <SplitRow
            project={row.project}
            amountMinor={row.amountMinor}
            percentText={row.percentText}
            onToggle={() => toggleProject(row.project.id)}
            onChangePercent={(percentText) => changePercent(row.project.id, percentText)}
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.group,
    backgroundColor: colors.cardBackground,
  },
  summary: { gap: SPACING.sm, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
  mode: { width: '62%' },
}));
