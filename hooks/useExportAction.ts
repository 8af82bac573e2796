import { useState } from 'react';

import { useFormatter } from '@/contexts/LocaleContext';
import type { ProgressListener } from '@/services/batchRunner';

import { type Action, useAction } from './useAction';

export interface ExportAction extends Action<[]> {
  /** "Exporting… 40 %" while the export runs, and otherwise null. */
  progressText: string | null;
}

export function useExportAction(
  errorTitle: string,
  exportFile: (onProgress: ProgressListener) => Promise<void>,
): ExportAction {
  const { formatPercent } = useFormatter();
  const [fraction, setFraction] = useState(0);
  const action = useAction(errorTitle, () => {
    setFraction(0);
    return exportFile(setFraction);
  });
  const percentText = formatPercent(Math.floor(fraction * 100));
  return { ...action, progressText: action.isPending ? `Exporting… ${percentText}` : null };
}
