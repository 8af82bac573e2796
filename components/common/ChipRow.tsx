import type { ComponentRef, ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
// Unlike React Native's ScrollView, this one also scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '@/constants/theme';

interface ChipRowProps {
  ref?: Ref<ComponentRef<typeof ScrollView>>;
  /** The parent's horizontal padding, through which the row scrolls to the edges. */
  parentPadding?: number;
  children: ReactNode;
}

export function ChipRow({ ref, parentPadding = SPACING.lg, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginVertical: -SPACING.xs },
  // The vertical padding keeps each chip's hit slop inside the scroll view.
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xs },
});
