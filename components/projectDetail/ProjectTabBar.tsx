import { useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { StretchInX } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import {
  MAX_HEADER_FONT_SCALE,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  TRANSITION_MS,
} from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayoutSize } from '@/hooks/useLayout';
import { playHaptic } from '@/utils/feedback/haptics';

import { PROJECT_TABS } from './ProjectTabNavigator';

function ProjectTab({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const isCompact = useLayoutSize() === 'compact';
  const { switchTab, triggerProps } = useTabTrigger({ name });
  const isSelected = triggerProps.isFocused;

  function selectTab(): void {
    if (isSelected) return;
    playHaptic('selection');
    switchTab(name, {});
  }

  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={selectTab}
      style={[styles.tab, isCompact ? styles.phoneTab : styles.tabletTab]}
    >
      <AppText
        weight="semibold"
        color={isSelected ? 'accent' : 'textMuted'}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
      >
        {name}
      </AppText>
      {isSelected && (
        <Animated.View entering={StretchInX.duration(TRANSITION_MS)} style={styles.underline} />
      )}
    </Touchable>
  );
}

/** The underlined tabs. Each route of `ProjectTabNavigator` renders them in its list's header. */
export function ProjectTabBar(): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Project sections" style={styles.bar}>
      {PROJECT_TABS.map(({ name }) => (
        <ProjectTab key={name} name={name} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  tab: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  phoneTab: { flexGrow: 1 },
  tabletTab: { paddingHorizontal: SPACING.xl },
  underline: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
