import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { detectMapping } from '@/domain/csv/columnMapping';
import type { ImportOptions } from '@/domain/csv/fileConventions';
import type { ProgressListener } from '@/services/batchRunner';
import {
  importEntries,
  type ImportPreview,
  type ImportResult,
  previewImport,
  type PreviewOutcome,
  undoImport,
} from '@/services/csv/importTime';
import { scaleProgress } from '@/services/csv/progress';
import { type CsvTable, readCsvTable } from '@/services/csv/readCsvTable';
import { playHaptic } from '@/utils/feedback/haptics';
import { showToast } from '@/utils/feedback/toasts';

import { type FileError, reportFileError } from './reportFileError';
import { reportFailure, useAction } from './useAction';

export interface PreviewStep {
  name: 'preview';
  table: CsvTable;
  options: ImportOptions;
  outcome: PreviewOutcome;
  /** True when `options` differ from the detected ones. */
  isCorrected: boolean;
}

export interface ResultStep {
  name: 'result';
  preview: ImportPreview;
  result: ImportResult;
}

type ImportStep = { name: 'start'; fileError: FileError | null } | PreviewStep | ResultStep;

export interface ImportTask {
  kind: 'check' | 'import' | 'undo';
  fraction: number;
}

interface ImportFlow {
  step: ImportStep;
  /** The task in progress. `step` changes only when it has finished. */
  task: ImportTask | null;
  chooseFile: () => Promise<void>;
  changeOptions: (options: ImportOptions) => void;
  confirmImport: (preview: ImportPreview) => Promise<void>;
  revertImport: (result: ImportResult) => Promise<void>;
}

const START_STEP: ImportStep = { name: 'start', fileError: null };

/** The fraction of a check's progress that is assigned to reading the file. */
const READ_FRACTION = 0.25;

function detectOptions(table: CsvTable): ImportOptions {
  return { mapping: detectMapping(table.headers) };
}

export function useImportFlow(): ImportFlow {
  const services = useServices();
  const [step, setStep] = useState<ImportStep>(START_STEP);
  const [task, setTask] = useState<ImportTask | null>(null);
  const latestTaskIdRef = useRef(0);

  /** Shows the progress of `operation`, then the step that it returns. A newer task supersedes it. */
  async function runTask(
    kind: ImportTask['kind'],
    operation: (onProgress: ProgressListener) => Promise<ImportStep>,
  ): Promise<void> {
    latestTaskIdRef.current += 1;
    const taskId = latestTaskIdRef.current;
    const updateTask = (nextTask: ImportTask | null): void => {
      if (taskId === latestTaskIdRef.current) setTask(nextTask);
    };
    updateTask({ kind, fraction: 0 });
    await operation((fraction) => updateTask({ kind, fraction }))
      .then((nextStep) => {
        if (taskId === latestTaskIdRef.current) setStep(nextStep);
      })
      .finally(() => updateTask(null));
  }

  async function loadPreview(
    table: CsvTable,
    options: ImportOptions,
    onProgress: ProgressListener,
  ): Promise<ImportStep> {
    const outcome = await previewImport(services, table, options, onProgress);
    const isCorrected = JSON.stringify(options) !== JSON.stringify(detectOptions(table));
    return { name: 'preview', table, options, outcome, isCorrected };
  }

  const chooseAction = useAction('Couldn’t open the file', async () => {
    const file = await services.fileTransfer.pickFile();
    if (file === null) return;
    await runTask('check', (onProgress) =>
      readCsvTable(file, scaleProgress(onProgress, 0, READ_FRACTION)).then(
        (table) =>
          loadPreview(table, detectOptions(table), scaleProgress(onProgress, READ_FRACTION, 1)),
        (error: unknown) => ({ name: 'start', fileError: reportFileError(file.name, error) }),
      ),
    );
  });

  function changeOptions(options: ImportOptions): void {
    if (step.name !== 'preview') return;
    runTask('check', (onProgress) => loadPreview(step.table, options, onProgress)).catch(
      (error: unknown) =>
        reportFailure(
          'Couldn’t update the preview',
          error,
          'Your data has not changed. Try again.',
        ),
    );
  }

  // The preview's cost depends on the default rate.
  const refreshPreview = useEffectEvent(() => {
    if (step.name === 'preview') changeOptions(step.options);
  });
  useEffect(() => services.settingsStore.subscribe(() => refreshPreview()), [services]);

  const importAction = useAction('Couldn’t import the entries', (preview: ImportPreview) =>
    runTask('import', async (onProgress) => {
      const result = await importEntries(services, preview.drafts, onProgress);
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility('Import complete');
      return { name: 'result', preview, result };
    }),
  );

  const undoAction = useAction('Couldn’t undo the import', (result: ImportResult) =>
    runTask('undo', async (onProgress) => {
      await undoImport(services, result, onProgress);
      showToast('Import undone');
      return START_STEP;
    }),
  );

  return {
    step,
    task,
    chooseFile: chooseAction.run,
    changeOptions,
    confirmImport: importAction.run,
    revertImport: undoAction.run,
  };
}
