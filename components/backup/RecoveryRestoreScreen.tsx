import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import { type FormHost, FormHostContext } from '@/contexts/FormHostContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutSize } from '@/hooks/useLayout';

import { RestoreSteps } from './RestoreSteps';

/** Hosts the restore flow while the database cannot be opened and no route is mounted. */
export function RecoveryRestoreScreen({ onClose }: { onClose: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
  const heightStyle = useLayoutSize() === 'compact' ? styles.fill : styles.centered;
  useBackHandler(onClose);
  const formHost: FormHost = {
    kind: 'modal',
    closeForm: onClose,
    cancelForm: onClose,
    setIsDirty: () => undefined,
  };

  return (
    <Screen>
      <View
        onAccessibilityEscape={onClose}
        style={[styles.column, heightStyle, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        <FormHostContext value={formHost}>
          <RestoreSteps onDone={onClose} />
        </FormHostContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  centered: { flexShrink: 1, marginVertical: 'auto' },
});
