import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { FormLayout } from '@/components/form/FormLayout';
import { BlockingProgress } from '@/components/transfer/BlockingProgress';
import { FileChoiceStep } from '@/components/transfer/FileChoiceStep';
import { useRestoreFlow } from '@/hooks/useRestoreFlow';

import { RestoreButtons } from './RestoreButtons';
import { RestorePreview } from './RestorePreview';
import { RestoreResult } from './RestoreResult';

const TITLE = 'Restore a backup';

/**
 * The restore flow, for any form host. It uses no route, sheet or query, so it also works on the
 * storage error screen.
 */
export function RestoreSteps({ onDone }: { onDone: () => void }): ReactNode {
  const { step, chooseFile, applyPlan } = useRestoreFlow();

  switch (step.name) {
    case 'start':
    case 'checking':
      return (
        <FileChoiceStep
          title={TITLE}
          errorTitle="Can’t restore this file"
          fileError={step.name === 'start' ? step.fileError : null}
          checkFraction={step.name === 'start' ? null : step.fraction}
          onChooseFile={chooseFile}
        >
          <EmptyState
            icon="refresh-outline"
            title="Bring your data back"
            message="Choose a file made with “Export all data”, on this device or another. You’ll see what it holds before anything changes."
          />
        </FileChoiceStep>
      );
    case 'preview':
      return (
        <FormLayout
          title={TITLE}
          footer={
            <RestoreButtons
              currentData={step.plan.currentData}
              onRestore={() => applyPlan(step.plan)}
            />
          }
        >
          <RestorePreview plan={step.plan} />
        </FormLayout>
      );
    case 'restoring':
      return (
        <BlockingProgress
          icon="refresh-outline"
          title="Restoring your data"
          label="Restoring"
          fraction={step.fraction}
        />
      );
    case 'result':
      return <RestoreResult records={step.plan.backup.records} onDone={onDone} />;
  }
}
