import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { prepareRestore, type RestorePlan } from '@/services/prepareRestore';
import { restoreBackup } from '@/services/restoreBackup';
import { playHaptic } from '@/utils/feedback/haptics';
import { dismissToasts } from '@/utils/feedback/toasts';

import { describeFileError } from './describeFileError';
import { useAction } from './useAction';

type RestoreState =
  | { step: 'start' }
  | { step: 'checking' | 'restoring'; fraction: number }
  | { step: 'refused'; fileName: string; cause: string }
  | { step: 'preview' | 'restored'; plan: RestorePlan };

interface RestoreFlow {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  applyPlan: (plan: RestorePlan) => Promise<void>;
}

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'start' });

  const chooseAction = useAction('Couldn’t open the file', async () => {
    const file = await services.fileTransfer.pickFile();
    if (file === null) return;
    const reportProgress = (fraction: number): void => setState({ step: 'checking', fraction });
    reportProgress(0);
    try {
      setState({ step: 'preview', plan: await prepareRestore(services, file, reportProgress) });
    } catch (error) {
      const cause = describeFileError(error);
      AccessibilityInfo.announceForAccessibility(cause);
      setState({ step: 'refused', fileName: file.name, cause });
    }
  });

  const applyAction = useAction('Couldn’t restore the backup', async (plan: RestorePlan) => {
    // A pending Undo would write a replaced record into the restored data.
    dismissToasts();
    const reportProgress = (fraction: number): void => setState({ step: 'restoring', fraction });
    reportProgress(0);
    await restoreBackup(services, plan, reportProgress).catch((error: unknown) => {
      setState({ step: 'preview', plan });
      throw error;
    });
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Backup restored');
    setState({ step: 'restored', plan });
  });

  return { state, chooseFile: chooseAction.run, applyPlan: applyAction.run };
}
