import { type RateChange, updateRateSnapshots } from '@/database/rateSnapshots';

import type { ServiceContext } from './serviceContext';

export function applyRateToPastEntries(context: ServiceContext, change: RateChange): Promise<void> {
  return context.database.write((writer) => updateRateSnapshots(writer, change));
}
