import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface WindowOverlayProps {
  /** Hides the rest of the app from VoiceOver. Defaults to true. */
  isModal?: boolean;
  children?: ReactNode;
}

/**
 * Keeps absolutely positioned `children` above modal routes. iOS presents those outside the root
 * view, so the overlay attaches to the window. On Android they are inside the root view.
 *
 * On iOS the overlay mounted last is on top. It also covers whatever a view controller presents
 * later, so a popover, a file picker or the share sheet cannot be used while it is open.
 */
export function WindowOverlay({ isModal = true, children }: WindowOverlayProps): ReactNode {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      <GestureHandlerRootView style={styles.root}>{children}</GestureHandlerRootView>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, pointerEvents: 'box-none' },
});
