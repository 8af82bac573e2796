import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import type { Destination } from './destinations';

interface TabItemProps {
  destination: Destination;
  isActive: boolean;
  onPress: () => void;
  style?: ViewProps['style'];
}

export function TabLabel({ label, isActive }: { label: string; isActive: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <AppText
      variant="micro"
      weight={isActive ? 'bold' : 'medium'}
      color={isActive ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={1.1}
      style={styles.label}
    >
      {label}
    </AppText>
  );
}

/** An icon above a label, in the floating tab bar and the rail. */
export function TabItem({ destination, isActive, onPress, style }: TabItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={destination.label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={destination.label}
      onPress={onPress}
      style={[styles.item, style]}
    >
      <View collapsable={false} style={[styles.tile, isActive && styles.activeTile]}>
        <Icon
          name={isActive ? destination.activeIcon : destination.icon}
          color={isActive ? 'textOnAccent' : 'textMuted'}
        />
      </View>
      <TabLabel label={destination.label} isActive={isActive} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: { minHeight: 60, alignItems: 'center', justifyContent: 'center', gap: 4 },
  tile: {
    width: 42,
    maxWidth: '70%',
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
  },
  activeTile: { backgroundColor: colors.text },
  // In a 320 pt window "Dashboard" is wider than its tab, and would wrap in the middle of the word.
  label: { marginHorizontal: -SPACING.sm },
}));
