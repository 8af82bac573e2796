import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/common/Screen';
import { MAX_FORM_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { type FormHost, FormHostContext } from '@/contexts/FormHostContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLayoutSize } from '@/hooks/useLayout';

import { RestoreSteps } from './RestoreSteps';

/** Hosts the restore flow while the database cannot be opened and no route is mounted. */
export function RecoveryRestoreScreen({ onClose }: { onClose: () => void }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useLayoutSize() === 'compact';
  const paddingBottom = Math.max(insets.bottom, isCompact ? SPACING.md : SPACING.xl);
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
        style={[styles.column, isCompact ? styles.fill : styles.card, { paddingBottom }]}
      >
        <FormHostContext value={formHost}>
          <RestoreSteps onDone={onClose} />
        </FormHostContext>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  column: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
  fill: { flex: 1 },
  card: {
    flexShrink: 1,
    marginVertical: 'auto',
    paddingTop: SPACING.lg,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.floating,
  },
}));
