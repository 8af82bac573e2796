import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ModalFrame } from '@/components/form/ModalFrame';
import type { FormHost } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';

import { RestoreSteps } from './RestoreSteps';

/** Hosts the restore flow while the database cannot be opened and no route is mounted. */
export function RecoveryRestoreScreen({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  useBackHandler(onClose);
  const formHost: FormHost = {
    kind: 'modal',
    closeForm: onClose,
    cancelForm: onClose,
    setIsDirty: () => undefined,
  };

  return (
    <View style={styles.screen}>
      <ModalFrame formHost={formHost}>
        <RestoreSteps onDone={onClose} />
      </ModalFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
}));
