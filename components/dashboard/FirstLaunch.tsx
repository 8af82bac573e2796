import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { type MenuItem, MenuSheet } from '@/components/common/overlay/MenuSheet';
import { TextButton } from '@/components/common/TextButton';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useFontScale } from '@/hooks/useLayout';

import { FirstLaunchIllustration } from './FirstLaunchIllustration';
import { NEW_PROJECT_ACTION } from './newProjectAction';

/** The window height, at the default text size, that the illustration and the buttons need. */
const MIN_ILLUSTRATED_HEIGHT = 660;

const IMPORT_ITEMS: MenuItem[] = [
  {
    label: 'Restore a backup',
    detail: 'A file exported from Worthwhile',
    icon: 'refresh-outline',
    onPress: () => router.navigate('/restore'),
  },
  {
    label: 'Import time entries',
    detail: 'A CSV file from another time tracker',
    icon: 'document-text-outline',
    onPress: () => router.navigate('/import-time'),
  },
];

/** The Dashboard's content while no project exists. */
export function FirstLaunch(): ReactNode {
  const importSheet = useDisclosure();
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  return (
    <>
      <EmptyState
        illustration={height / fontScale >= MIN_ILLUSTRATED_HEIGHT && <FirstLaunchIllustration />}
        title="Create your first project"
        message="Track the hours and money that go into it, and see what comes back."
        action={NEW_PROJECT_ACTION}
      >
        <TextButton label="Restore a backup or import" onPress={importSheet.open} />
      </EmptyState>
      <View style={styles.privacy}>
        <Icon name="lock-closed-outline" size={14} color="textMuted" />
        <AppText variant="caption" color="textMuted" isCentered>
          No account. We collect no data.
        </AppText>
      </View>
      <MenuSheet
        title="Bring your data"
        isOpen={importSheet.isOpen}
        onClose={importSheet.close}
        items={IMPORT_ITEMS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
});
