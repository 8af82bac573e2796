import { useServices } from '@/contexts/ServicesContext';
import { type DeepWorkSession, isSessionExpired } from '@/domain/deepWork';
import { type Action, useAction } from '@/hooks/useAction';
import { pauseSession, resumeSession } from '@/services/deepWork';
import { playHaptic } from '@/utils/feedback/haptics';

import { useSessionEnd } from './useSessionEnd';

/** Pause and Resume are one action, so that a double tap does not undo itself. */
export function usePauseToggle(session: DeepWorkSession): Action<[]> {
  const services = useServices();
  const runSessionEnd = useSessionEnd();
  const isPaused = session.state === 'paused';

  return useAction(`Couldn’t ${isPaused ? 'resume' : 'pause'} the session`, async () => {
    playHaptic('selection');
    if (isSessionExpired(session, Date.now())) await runSessionEnd(session);
    else if (isPaused) await resumeSession(services, session.id);
    else await pauseSession(services, session.id);
  });
}
