import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useEffect, useState } from 'react';

import { toastClearance } from '@/components/common/overlay/toastClearance';
import { TabBarHeightContext } from '@/contexts/TabBarHeightContext';
import { useLayoutSize } from '@/hooks/useLayout';

import { TAB_DESTINATIONS } from './destinations';
import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout(): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const isFocused = useIsFocused();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const tabBarHeight = isCompact ? measuredHeight : 0;

  useEffect(() => {
    toastClearance.setValue(isFocused ? tabBarHeight : 0);
  }, [isFocused, tabBarHeight]);

  return (
    <TabBarHeightContext value={tabBarHeight}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) =>
          isCompact && <FloatingTabBar {...props} onHeightChange={setMeasuredHeight} />
        }
      >
        {Object.keys(TAB_DESTINATIONS).map((routeName) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
