import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { prepareRestore, type RestorePlan } from '@/services/prepareRestore';
import { restoreBackup } from '@/services/restoreBackup';
import { playHaptic } from '@/utils/feedback/haptics';
import { dismissToasts } from '@/utils/feedback/toasts';

import { type FileError, reportFileError } from './reportFileError';
import { useAction } from './useAction';

type RestoreStep =
  | { name: 'start'; fileError: FileError | null }
  | { name: 'checking' | 'restoring'; fraction: number }
  | { name: 'preview' | 'result'; plan: RestorePlan };

interface RestoreFlow {
  step: RestoreStep;
  chooseFile: () => Promise<void>;
  applyPlan: (plan: RestorePlan) => Promise<void>;
}

export function useRestoreFlow(): RestoreFlow {
  const services = useServices();
  const [step, setStep] = useState<RestoreStep>({ name: 'start', fileError: null });

  const chooseAction = useAction('Couldn’t open the file', async () => {
    const file = await services.fileTransfer.pickFile();
    if (file === null) return;
    const reportProgress = (fraction: number): void => setStep({ name: 'checking', fraction });
    reportProgress(0);
    try {
      setStep({ name: 'preview', plan: await prepareRestore(services, file, reportProgress) });
    } catch (error) {
      setStep({ name: 'start', fileError: reportFileError(file.name, error) });
    }
  });

  const applyAction = useAction('Couldn’t restore the backup', async (plan: RestorePlan) => {
    // A pending Undo would write a replaced record into the restored data.
    dismissToasts();
    const reportProgress = (fraction: number): void => setStep({ name: 'restoring', fraction });
    reportProgress(0);
    await restoreBackup(services, plan, reportProgress).catch((error: unknown) => {
      setStep({ name: 'preview', plan });
      throw error;
    });
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility('Backup restored');
    setStep({ name: 'result', plan });
  });

  return { step, chooseFile: chooseAction.run, applyPlan: applyAction.run };
}
