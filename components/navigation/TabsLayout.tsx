import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';

import { TabBarHeightContext } from '@/contexts/TabBarHeightContext';
import { useLayoutSize } from '@/hooks/useLayout';

import { TAB_DESTINATIONS } from './destinations';
import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout(): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const [tabBarHeight, setTabBarHeight] = useState(0);
  return (
    <TabBarHeightContext value={isCompact ? tabBarHeight : 0}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) =>
          isCompact && <FloatingTabBar {...props} onHeightChange={setTabBarHeight} />
        }
      >
        {Object.keys(TAB_DESTINATIONS).map((routeName) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
