import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useContentPadding, useLayoutSize } from '@/hooks/useLayout';

interface ScreenProps {
  /** Stays in place while the content scrolls. */
  header?: ReactNode;
  children: ReactNode;
}

interface ScrollScreenProps extends ScreenProps {
  contentStyle?: ViewProps['style'];
}

/** The background and safe area of a screen whose content brings its own list. */
export function Screen({ header, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutSize() === 'compact';
  const safeAreaPadding = {
    paddingTop: insets.top + (isCompact ? 0 : SPACING.sm),
    // On wider windows the side navigation covers the left inset.
    paddingLeft: isCompact ? insets.left : 0,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      {header}
      {children}
    </View>
  );
}

/** A `Screen` with a padded, scrolling column. */
export function ScrollScreen({ header, contentStyle, children }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  return (
    <Screen header={header}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentPadding, contentStyle]}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
}));
