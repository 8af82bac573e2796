import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useIsLargeText } from '@/hooks/useLayout';
import type { PlannedEntry } from '@/services/csv/planImport';
import { getProjectColors } from '@/utils/projectColors';

import { useEntryDescription } from './useEntryDescription';

const SAMPLE_COUNT = 3;

function SampleRow({ entry }: { entry: PlannedEntry }): ReactNode {
  const { solid } = getProjectColors(entry.project.color, useTheme());
  const describeEntry = useEntryDescription();
  const { names, times, duration } = describeEntry(entry);
  const isLargeText = useIsLargeText();
  const { note } = entry.draft;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.colorBar, { backgroundColor: solid }]} />
      <View style={styles.texts}>
        <View style={!isLargeText && styles.titleLine}>
          <AppText weight="semibold" numberOfLines={2} style={!isLargeText && styles.texts}>
            {note || names}
          </AppText>
          <AppText weight="semibold" isTabular>
            {duration}
          </AppText>
        </View>
        {note !== '' && (
          <AppText variant="caption" color="textMuted" numberOfLines={2}>
            {names}
          </AppText>
        )}
        <AppText variant="caption" color="textMuted">
          {times}
        </AppText>
      </View>
    </View>
  );
}

/** The first entries as they will be stored, against which the user checks the columns. */
export function SampleEntries({ entries }: { entries: PlannedEntry[] }): ReactNode {
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader
        title={entries.length > SAMPLE_COUNT ? 'First entries' : 'Entries'}
        style={styles.header}
      />
      <RowGroup>
        {entries.slice(0, SAMPLE_COUNT).map((entry) => (
          <SampleRow key={entry.draft.line} entry={entry} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  colorBar: { width: SPACING.xs, borderRadius: RADIUS.round },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', gap: SPACING.md },
});
