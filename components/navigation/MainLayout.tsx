import { Stack, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDisclosure } from '@/hooks/useDisclosure';
import { useLayoutSize } from '@/hooks/useLayout';

import { AddSheet } from './AddSheet';
import { NavigationRail } from './NavigationRail';
import { Sidebar } from './Sidebar';

/** The tabs and the pushed screens, beside the rail or the sidebar on tablets. */
export function MainLayout(): ReactNode {
  const layoutSize = useLayoutSize();
  const isBehindModal = !useIsFocused();
  const addSheet = useDisclosure();
  return (
    <View collapsable={false} aria-hidden={isBehindModal} style={styles.row}>
      {layoutSize === 'medium' && <NavigationRail onAdd={addSheet.open} />}
      {layoutSize === 'wide' && <Sidebar onAdd={addSheet.open} />}
      <View style={styles.content}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  content: { flex: 1, overflow: 'hidden' },
});
