import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { Notice } from '@/components/common/Notice';
import { Touchable } from '@/components/common/Touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useIsLargeText } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';

interface BlockingRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function BlockingRow({ isOn, onChange }: BlockingRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { blocker } = useServices();
  const isLargeText = useIsLargeText();
  const hasSelection = useSettings().distractionSelection !== null;

  if (!blocker.isSupported) {
    return <Notice tone="neutral" message="App blocking isn’t available on this device." />;
  }
  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Opens the choice of apps to block"
        onPress={() => router.navigate('/distractions')}
        style={styles.link}
      >
        {!isLargeText && <IconTile icon="shield-checkmark-outline" />}
        <View style={styles.texts}>
          <AppText weight="semibold">Block distractions</AppText>
          <AppText variant="caption" color="textMuted">
            {hasSelection ? 'Your selected apps · ' : 'No apps selected · '}
            <AppText variant="caption" weight="semibold" color="accent">
              {hasSelection ? 'Change' : 'Choose'}
            </AppText>
          </AppText>
        </View>
      </Touchable>
      <Switch
        aria-label="Block distractions"
        value={isOn && hasSelection}
        disabled={!hasSelection}
        trackColor={{ true: colors.accent, false: colors.textMuted }}
        thumbColor={colors.trackerText}
        onValueChange={onChange}
        style={styles.toggle}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.group,
    backgroundColor: colors.cardBackground,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  toggle: { alignSelf: 'center' },
}));
