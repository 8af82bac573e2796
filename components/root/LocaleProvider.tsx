import { type ReactNode, useState } from 'react';

import { useDependencies } from '@/contexts/DependenciesContext';
import { DeviceLocaleContext, FormatterContext, TodayContext } from '@/contexts/LocaleContext';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useForegroundListener } from '@/hooks/useForegroundListener';
import { useSettings } from '@/hooks/useSettings';
import { createDateFormatter } from '@/utils/dateFormat';
import { createDurationFormatter } from '@/utils/durationFormat';
import { createNumberFormatter } from '@/utils/numberFormat';

export function LocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { getDeviceLocale } = useDependencies();
  const { currency } = useSettings();
  const today = useCurrentDate();
  const [locale, setLocale] = useState(getDeviceLocale);
  useForegroundListener(() => setLocale(getDeviceLocale()));

  const numberFormatter = createNumberFormatter(locale.languageTag, currency);
  const dateFormatter = createDateFormatter(today, locale.uses24HourClock);
  const durationFormatter = createDurationFormatter(numberFormatter.formatNumber);

  return (
    <DeviceLocaleContext value={locale}>
      <TodayContext value={today}>
        <FormatterContext value={{ ...numberFormatter, ...dateFormatter, ...durationFormatter }}>
          {children}
        </FormatterContext>
      </TodayContext>
    </DeviceLocaleContext>
  );
}
