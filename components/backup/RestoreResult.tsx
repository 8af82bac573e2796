import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { EmptyState } from '@/components/common/EmptyState';
import { SuccessIcon } from '@/components/transfer/SuccessIcon';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Records } from '@/domain/records';
import { useBackHandler } from '@/hooks/useBackHandler';
import { preventLineBreaks } from '@/utils/noBreakText';

interface RestoreResultProps {
  records: Records;
  /** Also handles Android's Back and VoiceOver's escape gesture. */
  onDone: () => void;
}

export function RestoreResult({ records, onDone }: RestoreResultProps): ReactNode {
  const { formatCount } = useFormatter();
  useBackHandler(onDone);
  const [projectsText, entriesText, transactionsText, releasesText] = [
    formatCount(records.projects.length, 'project'),
    formatCount(records.timeEntries.length, 'time entry', 'time entries'),
    formatCount(records.transactions.length, 'transaction'),
    formatCount(records.releases.length, 'release'),
  ].map(preventLineBreaks);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onAccessibilityEscape={onDone}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={<SuccessIcon />}
        title="Backup restored"
        message={`${projectsText}, ${entriesText}, ${transactionsText} and ${releasesText} are back.`}
      >
        <DoubleTapGuard>
          <Button label="Go to Dashboard" onPress={onDone} style={styles.button} />
        </DoubleTapGuard>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  button: { marginTop: SPACING.md },
});
