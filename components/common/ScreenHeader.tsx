import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/navigation/navigateBack';
import { HEADER_HEIGHT, MAX_HEADER_FONT_SCALE, SPACING } from '@/constants/theme';
import { useGutter } from '@/hooks/useLayout';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Shown below the title. */
  subtitle?: ReactNode;
  hasBackButton?: boolean;
  /** Controls at the right. */
  children?: ReactNode;
}

/** The row that every screen header occupies, for headers with their own content. */
export function HeaderRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.row, { paddingHorizontal: useGutter() }]}>{children}</View>;
}

export function ScreenHeader({
  title,
  subtitle,
  hasBackButton = false,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <HeaderRow>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      <View style={hasBackButton ? styles.nestedTitles : styles.rootTitles}>
        <AppText
          role="heading"
          variant={hasBackButton ? 'title' : 'screenTitle'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle}
      </View>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  // A tab's short title keeps its width. A nested title can be a long name, so it shrinks.
  rootTitles: { flexGrow: 1, marginRight: SPACING.xs },
  nestedTitles: { flex: 1, marginLeft: SPACING.xs },
});
