import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { TRANSITION_MS } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Records } from '@/domain/records';
import { useBackHandler } from '@/hooks/useBackHandler';

interface RestoreResultProps {
  records: Records;
  /** Also handles Android's Back and VoiceOver's escape gesture. */
  onDone: () => void;
}

export function RestoreResult({ records, onDone }: RestoreResultProps): ReactNode {
  const { formatCount } = useFormatter();
  useBackHandler(onDone);
  const projects = formatCount(records.projects.length, 'project');
  const entries = formatCount(records.timeEntries.length, 'time entry', 'time entries');
  const transactions = formatCount(records.transactions.length, 'transaction');
  const releases = formatCount(records.releases.length, 'release');

  return (
    <ScrollView
      alwaysBounceVertical={false}
      onAccessibilityEscape={onDone}
      contentContainerStyle={styles.content}
    >
      <EmptyState
        illustration={
          <Animated.View entering={ZoomIn.duration(TRANSITION_MS)}>
            <IconTile icon="checkmark" tone="positive" size={64} />
          </Animated.View>
        }
        title="Backup restored"
        message={`${projects}, ${entries}, ${transactions} and ${releases} are back.`}
        action={{ label: 'Go to Dashboard', onPress: onDone }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
