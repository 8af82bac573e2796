import type { DeviceLocale } from '@/types/deviceLocale';

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  decimalSeparator: '.',
  currencyCode: 'USD',
  weekStart: 0,
  uses24HourClock: false,
};

export const GERMAN_LOCALE: DeviceLocale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  currencyCode: 'EUR',
  weekStart: 1,
  uses24HourClock: true,
};
