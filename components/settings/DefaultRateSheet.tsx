import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RateField } from '@/components/form/RateField';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { createRateInputSchema } from '@/domain/money';
import { formatDefaultRateInput } from '@/domain/projectForm';
import { useAction } from '@/hooks/useAction';
import { useCloseConfirmation } from '@/hooks/useCloseConfirmation';
import { useSettings } from '@/hooks/useSettings';

import { usePastEntriesOffer } from './usePastEntriesOffer';

interface DefaultRateSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DefaultRateSheet({ isOpen, onClose }: DefaultRateSheetProps): ReactNode {
  const { settingsStore } = useServices();
  const { decimalSeparator } = useDeviceLocale();
  const settings = useSettings();
  const pastEntriesOffer = usePastEntriesOffer();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ rate: createRateInputSchema(decimalSeparator) })),
    values: { rate: formatDefaultRateInput(settings, decimalSeparator) },
  });
  const { isDirty } = useFormState({ control });

  function closeSheet(): void {
    onClose();
    reset();
  }

  const confirmation = useCloseConfirmation({ isOpen, close: closeSheet }, isDirty);
  const saveAction = useAction('Couldn’t save the rate', async (rateMinor: number) => {
    const hasChanged = rateMinor !== settingsStore.getSettings().defaultHourlyRateMinor;
    await settingsStore.updateSettings({ defaultHourlyRateMinor: rateMinor });
    closeSheet();
    if (hasChanged) await pastEntriesOffer.run({ projectId: null, rateMinor }, 'rateChange');
  });
  const submitForm = (): void => void handleSubmit(({ rate }) => saveAction.run(rate ?? 0))();

  return (
    <Sheet isOpen={confirmation.isOpen} onClose={confirmation.cancelSheet} title="Your hourly rate">
      <RateField
        control={control}
        name="rate"
        label="Default hourly rate"
        hint="What an hour of your time is worth. It turns tracked time into cost in every project without a rate of its own."
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Save rate" onPress={submitForm} />
    </Sheet>
  );
}
