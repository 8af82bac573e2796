import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ProgressCard } from '@/components/transfer/ProgressCard';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Records } from '@/domain/records';
import { useBackHandler } from '@/hooks/useBackHandler';

interface StatusFrameProps {
  /** Handles Android's Back and VoiceOver's escape gesture. */
  onBack: () => void;
  children: ReactNode;
}

/** Replaces `FormLayout` in the steps that have no close button. */
function StatusFrame({ onBack, children }: StatusFrameProps): ReactNode {
  useBackHandler(onBack);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onAccessibilityEscape={onBack}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

/** Cannot be left: a write from another screen would be applied to the restored data. */
export function RestoreProgress({ fraction }: { fraction: number }): ReactNode {
  return (
    <StatusFrame onBack={() => undefined}>
      <EmptyState
        icon="refresh-outline"
        title="Restoring your data"
        message="Keep the app open until this has finished."
      >
        <View style={styles.progress}>
          <ProgressCard label="Restoring" fraction={fraction} />
        </View>
      </EmptyState>
    </StatusFrame>
  );
}

interface RestoreResultProps {
  records: Records;
  onDone: () => void;
}

export function RestoreResult({ records, onDone }: RestoreResultProps): ReactNode {
  const { formatCount } = useFormatter();
  const projects = formatCount(records.projects.length, 'project');
  const entries = formatCount(records.timeEntries.length, 'time entry', 'time entries');
  const transactions = formatCount(records.transactions.length, 'transaction');
  const releases = formatCount(records.releases.length, 'release');
  return (
    <StatusFrame onBack={onDone}>
      <EmptyState
        illustration={
          <Animated.View entering={ZoomIn.duration(TRANSITION_MS)}>
            <IconTile icon="checkmark" tone="positive" size={64} />
          </Animated.View>
        }
        title="Backup restored"
        message={`You now have ${projects}, ${entries}, ${transactions} and ${releases}.`}
        action={{ label: 'Go to Dashboard', onPress: onDone }}
      />
    </StatusFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  progress: { marginTop: SPACING.md },
});
