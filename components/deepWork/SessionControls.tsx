import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { SPACING } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import {
  canExtendSession,
  type DeepWorkSession,
  EXTENSION_MINUTES,
  getExpiryMs,
} from '@/domain/deepWork';
import { useAction } from '@/hooks/useAction';
import { useIsPastDeadline } from '@/hooks/useClock';
import { extendSession } from '@/services/deepWork';
import { playHaptic } from '@/utils/feedback/haptics';

import { usePauseToggle } from './usePauseToggle';
import { useSessionEnd } from './useSessionEnd';

export function SessionControls({ session }: { session: DeepWorkSession }): ReactNode {
  const services = useServices();
  const pauseToggle = usePauseToggle(session);
  const runSessionEnd = useSessionEnd();
  const endAction = useAction('Couldn’t save your time', () => runSessionEnd(session));
  const extendAction = useAction('Couldn’t extend the session', () => {
    playHaptic('selection');
    return extendSession(services, session.id);
  });
  const isPaused = session.state === 'paused';
  const isExpired = useIsPastDeadline(getExpiryMs(session));
  // A running session stays live past its planned end only while its entry cannot be written.
  const isUnsaved = isExpired && !isPaused;

  return (
    <View style={styles.controls}>
      {isUnsaved ? (
        <Button label="Save session" icon="checkmark" variant="tracker" onPress={endAction.run} />
      ) : (
        <Button
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          variant="tracker"
          onPress={pauseToggle.run}
        />
      )}
      <Grid columnCount={2} gap={SPACING.md}>
        <Button
          label={`+${EXTENSION_MINUTES} min`}
          variant="secondary"
          isDisabled={isExpired || !canExtendSession(session)}
          onPress={extendAction.run}
          style={styles.cell}
        />
        <Button
          label="End early"
          variant="secondary"
          isDisabled={isUnsaved}
          onPress={endAction.run}
          style={styles.cell}
        />
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.md },
  cell: { flexGrow: 1, paddingHorizontal: SPACING.xs },
});
