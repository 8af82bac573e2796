import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { FormLayout } from '@/components/form/FormLayout';
import { ProgressCard } from '@/components/transfer/ProgressCard';
import type { ImportTask } from '@/hooks/useImportFlow';
import { MAX_CSV_MEGABYTES } from '@/services/csv/readCsvTable';

function Introduction(): ReactNode {
  return (
    <>
      <EmptyState
        icon="download-outline"
        title="Bring your history"
        message={`Choose a CSV file of up to ${MAX_CSV_MEGABYTES} MB. You’ll see what it holds before anything is added.`}
      />
      <RowGroup>
        <ListRow
          label="From another tracker"
          detail="A detailed report from Toggl Track, Clockify, Harvest or Kimai"
          leading={<IconTile icon="timer-outline" />}
        />
        <ListRow
          label="From a spreadsheet"
          detail="Any table with a date, and either hours or a start and an end"
          leading={<IconTile icon="grid-outline" />}
        />
        <ListRow
          label="Safe to repeat"
          detail="Entries you already have are skipped"
          leading={<IconTile icon="shield-checkmark-outline" tone="positive" />}
        />
      </RowGroup>
    </>
  );
}

interface ImportStartStepProps {
  /** Why the last file could not be read. */
  refusal: { fileName: string; cause: string } | null;
  task: ImportTask | null;
  onChooseFile: () => void;
}

export function ImportStartStep({ refusal, task, onChooseFile }: ImportStartStepProps): ReactNode {
  const buttonLabel = refusal ? 'Choose another file' : 'Choose a file';
  return (
    <FormLayout
      title="Import time entries"
      footer={
        task ? (
          <ProgressCard label="Checking the file" fraction={task.fraction} />
        ) : (
          <Button label={buttonLabel} icon="folder-open-outline" onPress={onChooseFile} />
        )
      }
    >
      {refusal && !task ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title="Can’t import this file"
          message={refusal.cause}
        >
          <AppText variant="caption" isCentered>
            {refusal.fileName}
          </AppText>
        </EmptyState>
      ) : (
        <Introduction />
      )}
    </FormLayout>
  );
}
