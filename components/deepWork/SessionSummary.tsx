import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/common/Button';
import { DoubleTapGuard } from '@/components/common/DoubleTapGuard';
import { FormTextField } from '@/components/form/FormTextField';
import { SPACING, TRANSITION_MS } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { timeEntryFieldsSchema } from '@/domain/timeEntry';
import { useAction } from '@/hooks/useAction';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { saveSessionNote } from '@/services/deepWork';
import { clearTrackerPointer } from '@/services/trackerPointer';
import { playHaptic } from '@/utils/feedback/haptics';

import { DeepWorkLayout } from './DeepWorkLayout';
import { SessionResult, type SessionResultProps } from './SessionResult';

const formSchema = timeEntryFieldsSchema.pick({ note: true });

interface SessionSummaryProps extends SessionResultProps {
  onDismissed: () => void;
}

export function SessionSummary({ onDismissed, ...result }: SessionSummaryProps): ReactNode {
  const services = useServices();
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { note: result.entry.note },
  });
  const { isDirty } = useFormState({ control });

  async function dismissSummary(): Promise<void> {
    await clearTrackerPointer(services);
    onDismissed();
  }

  async function cancelSummary(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) await dismissSummary();
  }

  const saveAction = useAction('Couldn’t save the note', async (note: string) => {
    if (isDirty) await saveSessionNote(services, result.session.id, note);
    await dismissSummary();
  });

  useBackHandler(cancelSummary);
  useEffect(() => playHaptic('success'), []);

  return (
    <DeepWorkLayout
      closeLabel="Close"
      onClose={cancelSummary}
      footer={
        <DoubleTapGuard>
          <Button label="Done" onPress={() => handleSubmit(({ note }) => saveAction.run(note))()} />
        </DoubleTapGuard>
      }
    >
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.content}>
        <SessionResult {...result} />
        <FormTextField
          control={control}
          name="note"
          label="Note"
          placeholder="What did you get done? (optional)"
          multiline
        />
      </Animated.View>
    </DeepWorkLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
});
