import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';

import { useToastClearance } from '@/components/common/overlay/useToastClearance';
import { TabBarHeightContext } from '@/contexts/TabBarHeightContext';
import { useLayoutSize } from '@/hooks/useLayout';

import { TAB_DESTINATIONS } from './destinations';
import { FloatingTabBar } from './FloatingTabBar';

export function TabsLayout(): ReactNode {
  const isCompact = useLayoutSize() === 'compact';
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const tabBarHeight = isCompact ? measuredHeight : 0;
  useToastClearance(tabBarHeight);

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
