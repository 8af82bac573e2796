import { Card } from '@/components/common/Card';
import { FigureRow } from '@/components/figures/FigureRow';
import { useDialog } from '@/contexts/DialogContext';
import { useFormatter } from '@/contexts/LocaleContext';
import { useServices } from '@/contexts/ServicesContext';
import { previewRateChange, type RateChange } from '@/database/rateSnapshots';
import { type Action, useAction } from '@/hooks/useAction';
import { applyRateToPastEntries } from '@/services/rates';
import { showToast } from '@/utils/feedback/toasts';

export const APPLY_RATE_LABEL = 'Apply new rate to past entries';

/** `request` is an explicit button press, which shows a toast when no entry would change. */
type OfferTrigger = 'rateChange' | 'request';

/** Returns the action that previews a rate's effect on past entries and applies it on request. */
export function usePastEntriesOffer(): Action<[change: RateChange, trigger: OfferTrigger]> {
  const services = useServices();
  const showDialog = useDialog();
  const { formatCount, formatMoney, formatShortMoney } = useFormatter();

  return useAction(
    'Couldn’t update past entries',
    async (change: RateChange, trigger: OfferTrigger) => {
      const preview = await services.database.read((reader) => previewRateChange(reader, change));
      if (preview.entryCount === 0) {
        if (trigger === 'request') showToast('No past entry needs this rate');
        return;
      }
      const entryCountText = formatCount(preview.entryCount, 'entry', 'entries');
      const scopeText = change.projectId ? '' : ' Projects with their own rate are left alone.';
      const choice = await showDialog({
        title: `${APPLY_RATE_LABEL}?`,
        message: `${entryCountText} would cost ${formatShortMoney(change.rateMinor)} an hour.${scopeText} This can’t be undone.`,
        details: (
          <Card>
            <FigureRow
              figures={[
                { label: 'Time cost before', value: formatMoney(preview.previousCostMinor) },
                { label: 'Time cost after', value: formatMoney(preview.newCostMinor) },
              ]}
            />
          </Card>
        ),
        actions: [{ choice: 'apply', label: 'Apply new rate' }],
        cancelLabel: 'Keep past entries',
      });
      if (choice === null) return;
      await applyRateToPastEntries(services, change);
      showToast(`${entryCountText} updated`);
    },
  );
}
