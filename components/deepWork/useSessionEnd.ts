import { type DialogOptions, useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { type DeepWorkSession, isSessionExpired } from '@/domain/deepWork';
import { discardSession, endSession } from '@/services/deepWork';

const SHORT_SESSION_DIALOG: DialogOptions<'discard'> = {
  title: 'Discard this session?',
  message: 'Sessions with less than a minute of focus aren’t saved.',
  actions: [{ choice: 'discard', label: 'Discard', variant: 'destructive' }],
  cancelLabel: 'Keep going',
};

const EXPIRED_SESSION_DIALOG: DialogOptions<'discard'> = {
  ...SHORT_SESSION_DIALOG,
  message: 'It has been paused too long to resume, and has less than a minute of focus to save.',
  cancelLabel: 'Not now',
};

/** Returns a function that saves a session, or offers to discard one that is too short. */
export function useSessionEnd(): (session: DeepWorkSession) => Promise<void> {
  const services = useServices();
  const showDialog = useDialog();

  return async (session) => {
    if ((await endSession(services, session.id)) === 'ended') return;
    const isExpired = isSessionExpired(session, Date.now());
    const choice = await showDialog(isExpired ? EXPIRED_SESSION_DIALOG : SHORT_SESSION_DIALOG);
    if (choice === 'discard') await discardSession(services, session.id);
  };
}
