import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { BlockingProgress } from '@/components/transfer/BlockingProgress';
import { FileChoiceStep } from '@/components/transfer/FileChoiceStep';
import { useImportFlow } from '@/hooks/useImportFlow';

import { ImportIntroduction } from './ImportIntroduction';
import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportResultStep } from './ImportResultStep';

const WRITE_TASK_PROPS = {
  import: { icon: 'download-outline', title: 'Importing your entries', label: 'Importing' },
  undo: { icon: 'arrow-undo-outline', title: 'Undoing the import', label: 'Removing entries' },
} as const;

function ImportSteps(): ReactNode {
  const { step, task, chooseFile, changeOptions, confirmImport, revertImport } = useImportFlow();

  if (task && task.kind !== 'check') {
    return <BlockingProgress {...WRITE_TASK_PROPS[task.kind]} fraction={task.fraction} />;
  }
  switch (step.name) {
    case 'start':
      return (
        <FileChoiceStep
          title="Import time entries"
          errorTitle="Can’t import this file"
          fileError={step.fileError}
          checkFraction={task?.fraction ?? null}
          onChooseFile={chooseFile}
        >
          <ImportIntroduction />
        </FileChoiceStep>
      );
    case 'preview':
      return (
        <ImportPreviewStep
          step={step}
          task={task}
          onChooseFile={chooseFile}
          onChangeOptions={changeOptions}
          onImport={confirmImport}
        />
      );
    case 'result':
      return <ImportResultStep step={step} onUndo={() => revertImport(step.result)} />;
  }
}

export function ImportTimeScreen(): ReactNode {
  return (
    <ModalHost>
      <ImportSteps />
    </ModalHost>
  );
}
