import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';

import { ProgressCard } from './ProgressCard';

interface BlockingProgressProps {
  icon: IconName;
  title: string;
  /** The label of the progress bar. */
  label: string;
  fraction: number;
}

function ignoreBack(): void {}

/** Replaces `FormLayout` during a long write. It has no close button and ignores Back. */
export function BlockingProgress({
  icon,
  title,
  label,
  fraction,
}: BlockingProgressProps): ReactNode {
  useBackHandler(ignoreBack);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      onAccessibilityEscape={ignoreBack}
      contentContainerStyle={styles.content}
    >
      <EmptyState icon={icon} title={title} message="Keep the app open until this has finished.">
        <View style={styles.progress}>
          <ProgressCard label={label} fraction={fraction} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  progress: { marginTop: SPACING.md },
});
