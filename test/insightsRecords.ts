import { HOUR_MS } from '@/constants/time';

import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from './builders';

/** Inkwell has income of 500 and an expense of 100 today, and 3 h at 50 that end now. */
export function buildProfitableRecords() {
  const project = buildProject();
  const activity = buildActivity();
  return {
    projects: [project],
    activities: [activity],
    timeEntries: [
      buildTimeEntry(project, activity, { startMs: Date.now() - 3 * HOUR_MS, endMs: Date.now() }),
    ],
    transactions: [
      buildTransaction([project], { type: 'income', amountMinor: 50_000 }),
      buildTransaction([project], { amountMinor: 10_000, category: 'Hosting' }),
    ],
  };
}
