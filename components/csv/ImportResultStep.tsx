import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { IconTile } from '@/components/common/IconTile';
import { FormLayout } from '@/components/form/FormLayout';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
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
        <>
          <Button
            label="Undo import"
            variant="secondary"
            icon="arrow-undo-outline"
            onPress={onUndo}
          />
          <Button label="Done" onPress={closeForm} />
        </>
      }
    >
      <View style={styles.heading}>
        <Animated.View entering={ZoomIn.duration(TRANSITION_MS)}>
          <IconTile icon="checkmark" tone="positive" size={64} />
        </Animated.View>
        <AppText role="heading" variant="title" isCentered>
          Import complete
        </AppText>
      </View>
      <ImportTotalsCard caption="Added to your log" totals={step.result.totals} />
      <ImportDetails preview={step.preview} />
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
});
