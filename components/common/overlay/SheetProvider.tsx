import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { openSheetIds } from './openSheetIds';

/** Hosts the sheets, and hides `children` behind an open one, because Android ignores `aria-modal`. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const sheetIds = useSyncExternalStore(openSheetIds.subscribe, openSheetIds.getValue);
  return (
    <BottomSheetModalProvider>
      <View collapsable={false} aria-hidden={sheetIds.length > 0} style={styles.content}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
