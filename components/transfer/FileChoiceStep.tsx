import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { FormLayout } from '@/components/form/FormLayout';
import type { FileError } from '@/hooks/reportFileError';

import { ProgressCard } from './ProgressCard';

interface FileChoiceStepProps {
  title: string;
  errorTitle: string;
  /** The error of the last picked file. */
  fileError: FileError | null;
  /** The progress of the check of a picked file, or null while none is being checked. */
  checkFraction: number | null;
  onChooseFile: () => void;
  /** The introduction, which `fileError` replaces. */
  children: ReactNode;
}

/** The first step of a flow that reads a file. */
export function FileChoiceStep({
  title,
  errorTitle,
  fileError,
  checkFraction,
  onChooseFile,
  children,
}: FileChoiceStepProps): ReactNode {
  const buttonLabel = fileError ? 'Choose another file' : 'Choose a file';
  return (
    <FormLayout
      title={title}
      footer={
        checkFraction === null ? (
          <Button label={buttonLabel} icon="folder-open-outline" onPress={onChooseFile} />
        ) : (
          <ProgressCard label="Checking the file" fraction={checkFraction} />
        )
      }
    >
      {fileError && checkFraction === null ? (
        <EmptyState
          icon="alert-circle-outline"
          tone="negative"
          title={errorTitle}
          message={`${fileError.message} Nothing has been changed.`}
        >
          <AppText variant="caption" isCentered>
            {fileError.fileName}
          </AppText>
        </EmptyState>
      ) : (
        children
      )}
    </FormLayout>
  );
}
