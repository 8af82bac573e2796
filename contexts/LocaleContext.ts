import type { DeviceLocale } from '@/types/deviceLocale';
import type { DateFormatter } from '@/utils/dateFormat';
import type { DurationFormatter } from '@/utils/durationFormat';
import type { NumberFormatter } from '@/utils/numberFormat';

import { createRequiredContext } from './createRequiredContext';

export type Formatter = NumberFormatter & DateFormatter & DurationFormatter;

export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');

export const [DeviceLocaleContext, useDeviceLocale] =
  createRequiredContext<DeviceLocale>('DeviceLocaleContext');

/** Today's calendar date. It is re-evaluated at midnight and on return to the foreground. */
export const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
