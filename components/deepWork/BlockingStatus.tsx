import { router } from 'expo-router';
import { type ReactNode, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { type DeepWorkSession, getPlannedEndMs } from '@/domain/deepWork';
import { useIsPastDeadline } from '@/hooks/useClock';
import { useSettings } from '@/hooks/useSettings';

interface StatusBadgeProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

function StatusBadge({ tone, icon, label }: StatusBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={foreground} />
      <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

function BlockingNotice({ message }: { message: string }): ReactNode {
  return (
    <Notice tone="warning" message={message} onPress={() => router.navigate('/distractions')} />
  );
}

/** Shows whether a live session blocks apps. Renders nothing without `blockingRequested`. */
export function BlockingStatus({ session }: { session: DeepWorkSession }): ReactNode {
  const { formatTime } = useFormatter();
  const { blockingAuthorized, distractionSelection } = useSettings();
  const services = useServices();
  const { subscribe, getValue } = services.isShieldCleared;
  const isShieldCleared = useSyncExternalStore(subscribe, getValue);
  // Ending a session clears the shield even if the write that resets `blockingApplied` fails.
  const isUnblockedByFailedEnd = isShieldCleared && session.blockingApplied;
  const plannedEndMs = getPlannedEndMs(session);
  const isPastPlannedEnd = useIsPastDeadline(plannedEndMs);
  const isPaused = session.state === 'paused';

  if (!session.blockingRequested || services.unblockedSessionIds.has(session.id)) return null;
  // A new grant after a revocation drops the selection.
  if (blockingAuthorized && distractionSelection === null) {
    return <BlockingNotice message="Blocking is off — choose the apps to block" />;
  }
  if (blockingAuthorized && (isPastPlannedEnd || isUnblockedByFailedEnd)) {
    const label = isPaused ? 'Apps are unblocked until you resume' : 'Apps are unblocked';
    return <StatusBadge tone="neutral" icon="shield-outline" label={label} />;
  }
  if (session.blockingApplied) {
    const label = isPaused
      ? `Apps stay blocked until ${formatTime(plannedEndMs)}`
      : 'Distractions blocked';
    return <StatusBadge tone="positive" icon="shield-checkmark" label={label} />;
  }
  return <BlockingNotice message="Blocking is off — grant screen-time access in Settings" />;
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  label: { flexShrink: 1 },
});
