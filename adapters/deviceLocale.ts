import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { DeviceLocale } from '@/types/deviceLocale';

export function getDeviceLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  const { languageTag, languageCode, regionCode } = locale;
  return {
    // The region setting selects the number format, and can differ from the language's region.
    languageTag: languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag,
    decimalSeparator: locale.decimalSeparator ?? '.',
    currencyCode: locale.currencyCode,
    weekStart: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
