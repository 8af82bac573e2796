import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FormLayout } from '@/components/form/FormLayout';
import { BlockingProgress } from '@/components/transfer/BlockingProgress';
import { ProgressCard } from '@/components/transfer/ProgressCard';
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
  const { state, chooseFile, applyPlan } = useRestoreFlow();

  switch (state.step) {
    case 'start':
    case 'checking':
      return (
        <FormLayout
          title={TITLE}
          footer={
            state.step === 'checking' ? (
              <ProgressCard label="Checking the backup" fraction={state.fraction} />
            ) : (
              <Button label="Choose a file" icon="folder-open-outline" onPress={chooseFile} />
            )
          }
        >
          <EmptyState
            icon="refresh-outline"
            title="Bring your data back"
            message="Choose a file made with “Export all data”, on this device or another. You’ll see what it holds before anything changes."
          />
        </FormLayout>
      );
    case 'refused':
      return (
        <FormLayout
          title={TITLE}
          footer={
            <Button label="Choose another file" icon="folder-open-outline" onPress={chooseFile} />
          }
        >
          <EmptyState
            icon="alert-circle-outline"
            tone="negative"
            title="Can’t restore this file"
            message={`${state.cause} Nothing has been changed.`}
          >
            <AppText variant="caption" isCentered>
              {state.fileName}
            </AppText>
          </EmptyState>
        </FormLayout>
      );
    case 'preview':
      return (
        <FormLayout
          title={TITLE}
          footer={
            <RestoreButtons
              currentData={state.plan.currentData}
              onRestore={() => applyPlan(state.plan)}
            />
          }
        >
          <RestorePreview plan={state.plan} />
        </FormLayout>
      );
    case 'restoring':
      return (
        <BlockingProgress
          icon="refresh-outline"
          title="Restoring your data"
          label="Restoring"
          fraction={state.fraction}
        />
      );
    case 'restored':
      return <RestoreResult records={state.plan.backup.records} onDone={onDone} />;
  }
}
