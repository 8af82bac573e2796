import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface SidePanelProps {
  width: number;
  padding: number;
  /** Stays at the bottom while the children scroll. */
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the rail and the sidebar. */
export function SidePanel({ width, padding, footer, children }: SidePanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = {
    width: width + insets.left,
    paddingLeft: insets.left,
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
  };
  return (
    <View role="navigation" style={[styles.panel, frame]}>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingHorizontal: padding }]}
      >
        {children}
      </ScrollView>
      <View style={{ paddingHorizontal: padding }}>{footer}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    gap: SPACING.sm,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  content: { gap: 18, paddingVertical: SPACING.md },
}));
