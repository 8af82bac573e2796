import { z } from 'zod';

import { CURRENCY_NAMES } from '@/constants/currencies';
import type { DeviceLocale } from '@/types/deviceLocale';

import { hourlyRateMinorSchema } from './money';

const currencySchema = z
  .string()
  .refine((code) => Object.hasOwn(CURRENCY_NAMES, code), 'Choose a currency from the list');

export const settingsSchema = z.object({
  defaultHourlyRateMinor: hourlyRateMinorSchema,
  currency: currencySchema,
  /** 0 is Sunday. */
  weekStart: z.int().min(0).max(6),
  /** Opaque Screen Time token. It is valid on this device only. */
  distractionSelection: z.string().nullable(),
  /** True when the last authorization request was granted. It can be stale. */
  blockingAuthorized: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    defaultHourlyRateMinor: 0,
    currency: currencySchema.catch('USD').parse(locale.currencyCode),
    weekStart: locale.weekStart,
    distractionSelection: null,
    blockingAuthorized: false,
  };
}

/** Validates stored settings. An invalid field takes its default and does not affect the others. */
export function parseStoredSettings(storedValue: unknown, defaults: Settings): Settings {
  const { shape } = settingsSchema;
  return z
    .object({
      defaultHourlyRateMinor: shape.defaultHourlyRateMinor.catch(defaults.defaultHourlyRateMinor),
      currency: shape.currency.catch(defaults.currency),
      weekStart: shape.weekStart.catch(defaults.weekStart),
      distractionSelection: shape.distractionSelection.catch(defaults.distractionSelection),
      blockingAuthorized: shape.blockingAuthorized.catch(defaults.blockingAuthorized),
    })
    .catch(defaults)
    .parse(storedValue);
}
