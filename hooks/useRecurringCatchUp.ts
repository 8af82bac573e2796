import { useEffect } from 'react';

import { useToday } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { listRecurringRules } from '@/database/recurringRules';
import { listDueDates } from '@/domain/recurrence';
import { catchUpRecurringRules } from '@/services/recurringRules';

import { reportFailure } from './useAction';
import { useForegroundListener } from './useForegroundListener';
import { useQuery } from './useQuery';

/**
 * Adds due occurrences at launch, at midnight, on return to the foreground, and after a write that
 * stores rules, such as a restore. A failed catch-up is repeated on the next of these events.
 */
export function useRecurringCatchUp(): void {
  const services = useServices();
  const today = useToday();
  const { data: rules, retry: reloadRules } = useQuery(listRecurringRules);
  useForegroundListener(reloadRules);

  useEffect(() => {
    if (!rules?.some((rule) => listDueDates(rule, today).length > 0)) return;
    catchUpRecurringRules(services).catch((error: unknown) =>
      reportFailure('Couldn’t add recurring transactions', error),
    );
  }, [services, rules, today]);
}
