import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  /** A total or an inline `TextButton`, at the right. */
  children?: ReactNode;
  style?: ViewProps['style'];
}

export function SectionHeader({ title, children, style }: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="label" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
