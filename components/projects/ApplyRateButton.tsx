import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from '@/components/common/TextButton';
import { APPLY_RATE_LABEL, usePastEntriesOffer } from '@/components/settings/usePastEntriesOffer';
import { SPACING } from '@/constants/theme';
import { getEffectiveRate, type Project } from '@/domain/project';
import { useIsLargeText } from '@/hooks/useLayout';
import { useSettings } from '@/hooks/useSettings';

interface ApplyRateButtonProps {
  project: Project;
  isFormDirty: boolean;
  /** Called instead of offering the stored rate while `isFormDirty` is true. */
  onSaveAndApply: () => void;
}

export function ApplyRateButton({
  project,
  isFormDirty,
  onSaveAndApply,
}: ApplyRateButtonProps): ReactNode {
  const isLargeText = useIsLargeText();
  const pastEntriesOffer = usePastEntriesOffer();
  const rateMinor = getEffectiveRate(project, useSettings());

  function offerStoredRate(): void {
    void pastEntriesOffer.run({ projectId: project.id, rateMinor }, 'request');
  }

  return (
    <TextButton
      label={isFormDirty ? 'Save and apply rate to past entries' : APPLY_RATE_LABEL}
      icon="sync-outline"
      onPress={isFormDirty ? onSaveAndApply : offerStoredRate}
      style={[styles.button, !isLargeText && styles.overlap]}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: SPACING.xs },
  // The touch target extends into the gaps between the fields.
  overlap: { marginVertical: -SPACING.sm },
});
