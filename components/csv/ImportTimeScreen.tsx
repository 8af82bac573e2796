import type { ReactNode } from 'react';

import { ModalHost } from '@/components/form/ModalHost';
import { BlockingProgress } from '@/components/transfer/BlockingProgress';
import { useImportFlow } from '@/hooks/useImportFlow';

import { ImportPreviewStep } from './ImportPreviewStep';
import { ImportResultStep } from './ImportResultStep';
import { ImportStartStep } from './ImportStartStep';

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
      return <ImportStartStep refusal={null} task={task} onChooseFile={chooseFile} />;
    case 'refused':
      return <ImportStartStep refusal={step} task={task} onChooseFile={chooseFile} />;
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
