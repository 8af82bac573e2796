import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

/** A hairline. `isInset` aligns it with the text of the rows in a group. */
export function Divider({ isInset = false }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.line, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: StyleSheet.hairlineWidth, backgroundColor: colors.divider },
  inset: { marginHorizontal: SPACING.lg },
}));
