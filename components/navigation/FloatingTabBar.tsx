import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { TrackerBanner } from '@/components/tracker/TrackerBanner';
import { RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDisclosure } from '@/hooks/useDisclosure';
import { playHaptic } from '@/utils/feedback/haptics';

import { AddSheet } from './AddSheet';
import { TAB_DESTINATIONS } from './destinations';
import { TabItem, TabLabel } from './TabItem';

const BAR_HEIGHT = 68;
const ADD_BUTTON_SIZE = 58;
/** How far the Add button extends above the bar. */
const ADD_BUTTON_RISE = 20;

interface FloatingTabBarProps extends BottomTabBarProps {
  onHeightChange: (height: number) => void;
}

export function FloatingTabBar({
  state,
  emitter,
  navigateToTab,
  insets,
  onHeightChange,
}: FloatingTabBarProps): ReactNode {
  const styles = useStyles();
  const addSheet = useDisclosure();
  // The Dashboard shows the banner at its top.
  const showsBanner = state.routes[state.index]?.name !== 'index';

  function selectTab(routeKey: string, isActive: boolean): void {
    // Lists listen to this event to scroll to the top when their own tab is pressed.
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (isActive) return;
    playHaptic('selection');
    navigateToTab(routeKey);
  }

  const tabs = Object.entries(TAB_DESTINATIONS).map(([routeName, destination]) => {
    const route = state.routes.find(({ name }) => name === routeName);
    if (!route) return null;
    const isActive = route === state.routes[state.index];
    return (
      <TabItem
        key={routeName}
        destination={destination}
        isActive={isActive}
        onPress={() => selectTab(route.key, isActive)}
        style={styles.slot}
      />
    );
  });

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      {showsBanner && <TrackerBanner />}
      {/* This frame contains the raised button, so that Android delivers its touches. */}
      <View style={styles.frame}>
        <View role="tablist" style={styles.bar}>
          {tabs.slice(0, 2)}
          <View style={styles.addSlot} />
          {tabs.slice(2)}
        </View>
        <Touchable aria-label="Add" onPress={addSheet.open} style={styles.addButton}>
          <View style={styles.addCircle}>
            <Icon name="add" size={28} color="textOnAccent" />
          </View>
          <TabLabel label="Add" isActive={false} />
        </Touchable>
      </View>
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    left: SPACING.lg,
    right: SPACING.lg,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  frame: { paddingTop: ADD_BUTTON_RISE, pointerEvents: 'box-none' },
  bar: {
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: RADIUS.sheet,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.navigationBackground,
    boxShadow: shadows.floating,
  },
  slot: { flex: 1 },
  addSlot: { flex: 0.9 },
  // `gap` puts the label on the baseline of the tab labels.
  addButton: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center', gap: 5 },
  addCircle: {
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 4,
    borderColor: colors.screenBackground,
    backgroundColor: colors.text,
  },
}));
