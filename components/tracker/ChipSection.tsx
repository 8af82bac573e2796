import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/common/FieldError';
import { SectionHeader } from '@/components/common/SectionHeader';
import { SPACING } from '@/constants/theme';

interface ChipSectionProps {
  title: string;
  /** Shown beside the title, because the last row of chips can be outside the viewport. */
  error?: string;
  children: ReactNode;
}

export function ChipSection({ title, error, children }: ChipSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} style={styles.header}>
        <FieldError message={error} />
      </SectionHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  header: { flexWrap: 'wrap', rowGap: 0 },
});
