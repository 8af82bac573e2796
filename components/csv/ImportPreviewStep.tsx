import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { TextButton } from '@/components/common/TextButton';
import { FormLayout } from '@/components/form/FormLayout';
import { FileCard } from '@/components/transfer/FileCard';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import type { ImportOptions } from '@/domain/csv/fileConventions';
import type { ImportTask, PreviewStep } from '@/hooks/useImportFlow';
import type { ImportPreview } from '@/services/csv/importTime';

import { ImportDetails } from './ImportDetails';
import { MappingSection } from './MappingSection';
import { PreviewSummary } from './PreviewSummary';
import { QuestionSection } from './QuestionSection';
import { SampleEntries } from './SampleEntries';

interface ImportPreviewStepProps {
  step: PreviewStep;
  task: ImportTask | null;
  onChooseFile: () => void;
  onChangeOptions: (options: ImportOptions) => void;
  onImport: (preview: ImportPreview) => void;
}

export function ImportPreviewStep({
  step,
  task,
  onChooseFile,
  onChangeOptions,
  onImport,
}: ImportPreviewStepProps): ReactNode {
  const { formatCount, formatPercent } = useFormatter();
  const { table, options, outcome } = step;
  const preview = 'question' in outcome ? null : outcome;
  const entryCount = preview?.totals.entryCount ?? 0;

  function getButtonLabel(): string {
    if (task) return `Checking… ${formatPercent(Math.floor(task.fraction * 100))}`;
    return entryCount === 0 ? 'Import' : `Import ${formatCount(entryCount, 'entry', 'entries')}`;
  }

  return (
    <FormLayout
      title="Check the import"
      isDirty={step.isCorrected}
      footer={
        <Button
          label={getButtonLabel()}
          isBusy={task !== null}
          isDisabled={task !== null || entryCount === 0}
          onPress={() => preview && onImport(preview)}
        />
      }
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        style={[styles.content, task && styles.locked]}
      >
        <FileCard
          fileName={table.fileName}
          detail={formatCount(table.rows.length + table.malformedRows.length, 'row')}
          action={
            <TextButton label="Change" accessibilityLabel="Change file" onPress={onChooseFile} />
          }
        />
        {'question' in outcome ? (
          <QuestionSection
            question={outcome.question}
            onAnswer={(answer) => onChangeOptions({ ...options, ...answer })}
          />
        ) : (
          <>
            <PreviewSummary preview={outcome} />
            <ImportDetails preview={outcome} />
            <SampleEntries entries={outcome.entries} />
          </>
        )}
        <MappingSection step={step} onChangeOptions={onChangeOptions} />
      </Animated.View>
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  locked: { pointerEvents: 'none' },
});
