import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { MAX_FORM_WIDTH, SPACING } from '@/constants/theme';
import { type FormHost, FormHostContext } from '@/contexts/FormHostContext';
import { useBackHandler } from '@/hooks/useBackHandler';

import { RestoreSteps } from './RestoreSteps';

/** Hosts the restore flow while the database cannot be opened and no route is mounted. */
export function RecoveryRestoreScreen({ onClose }: { onClose: () => void }): ReactNode {
  const insets = useSafeAreaInsets();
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
        style={[styles.column, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
      >
        <FormHostContext value={formHost}>
          <RestoreSteps onDone={onClose} />
        </FormHostContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
