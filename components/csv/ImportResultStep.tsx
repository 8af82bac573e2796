import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { FormLayout } from '@/components/form/FormLayout';
import { SuccessIcon } from '@/components/transfer/SuccessIcon';
import { SPACING } from '@/constants/theme';
import { useFormHost } from '@/contexts/FormHostContext';
import type { ResultStep } from '@/hooks/useImportFlow';

import { ImportDetails } from './ImportDetails';
import { ImportTotalsCard } from './ImportTotalsCard';

interface ImportResultStepProps {
  step: ResultStep;
  onUndo: () => void;
}

export function ImportResultStep({ step, onUndo }: ImportResultStepProps): ReactNode {
  const { closeForm } = useFormHost();
  return (
    <FormLayout
      title="Import time entries"
      footer={
        <DoubleTapGuard>
          <Button
            label="Undo import"
            variant="secondary"
            icon="arrow-undo-outline"
            onPress={onUndo}
          />
          <Button label="Done" onPress={closeForm} />
        </DoubleTapGuard>
      }
    >
      <View style={styles.heading}>
        <SuccessIcon />
        <AppText role="heading" variant="title" isCentered>
          Import complete
        </AppText>
      </View>
      <ImportTotalsCard caption="Added to your time log" totals={step.result.totals} />
      <ImportDetails preview={step.preview} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
