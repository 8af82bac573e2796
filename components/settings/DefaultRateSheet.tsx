import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/overlay/Sheet';
import { RateField } from '@/components/form/RateField';
import { useDeviceLocale } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { createRateInputSchema } from '@/domain/money';
import { formatDefaultRateInput } from '@/domain/projectForm';
import { useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';

import { usePastEntriesOffer } from './usePastEntriesOffer';

interface DefaultRateSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

function DefaultRateForm({ onSubmit }: { onSubmit: (rateMinor: number) => void }): ReactNode {
  const { decimalSeparator } = useDeviceLocale();
  const settings = useSettings();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ rate: createRateInputSchema(decimalSeparator) })),
    defaultValues: { rate: formatDefaultRateInput(settings, decimalSeparator) },
  });
  const submitForm = (): void => void handleSubmit(({ rate }) => onSubmit(rate ?? 0))();

  return (
    <>
      <RateField
        control={control}
        name="rate"
        label="Default hourly rate"
        hint="What an hour of your time is worth. It turns tracked time into cost in every project without a rate of its own."
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Save rate" onPress={submitForm} />
    </>
  );
}

export function DefaultRateSheet({ isOpen, onClose }: DefaultRateSheetProps): ReactNode {
  const { settingsStore } = useServices();
  const pastEntriesOffer = usePastEntriesOffer();

  const saveAction = useAction('Couldn’t save the rate', async (rateMinor: number) => {
    const hasChanged = rateMinor !== settingsStore.getSettings().defaultHourlyRateMinor;
    await settingsStore.updateSettings({ defaultHourlyRateMinor: rateMinor });
    onClose();
    if (hasChanged) await pastEntriesOffer.run({ projectId: null, rateMinor }, 'rateChange');
  });

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Your hourly rate">
      <DefaultRateForm onSubmit={saveAction.run} />
    </Sheet>
  );
}
