import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export const PROJECT_TABS = [
  { name: 'Time', subpath: '' },
  { name: 'Money', subpath: '/money' },
  { name: 'Changelog', subpath: '/changelog' },
] as const;

/** Renders the selected tab's route. Back leaves the project, whichever tab is selected. */
export function ProjectTabNavigator({ projectId }: { projectId: string }): ReactNode {
  return (
    <Tabs options={{ backBehavior: 'none' }}>
      <TabSlot style={styles.slot} />
      {/* This list only declares the routes. The visible tabs scroll with each route's list. */}
      <TabList style={styles.hidden}>
        {PROJECT_TABS.map(({ name, subpath }) => (
          <TabTrigger key={name} name={name} href={`/projects/${projectId}${subpath}`} />
        ))}
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  slot: { flexBasis: 0 },
  hidden: { display: 'none' },
});
