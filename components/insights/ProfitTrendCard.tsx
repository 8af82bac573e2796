import type { ReactNode } from 'react';

import { Divider } from '@/components/common/Divider';
import { OptionSheet } from '@/components/common/overlay/OptionSheet';
import { TextButton } from '@/components/common/TextButton';
import { ProfitHeadline } from '@/components/figures/ProfitHeadline';
import type { TrendMode } from '@/domain/charts/timeSeries';
import { useDisclosure } from '@/hooks/useDisclosure';

import { ChartCard, type InsightsCardProps } from './ChartCard';
import { InsightsFigureRows } from './InsightsFigureRows';
import { ProfitTrendChart } from './ProfitTrendChart';

const TITLE = 'Profit trend';

interface ProfitTrendCardProps extends InsightsCardProps {
  /** Adds the figures of the range, on windows that have no tiles for them. */
  hasFigures: boolean;
  mode: TrendMode;
  onModeChange: (mode: TrendMode) => void;
}

export function ProfitTrendCard({
  insights,
  dataKey,
  hasFigures,
  mode,
  onModeChange,
}: ProfitTrendCardProps): ReactNode {
  const sheet = useDisclosure();
  const { bucketUnit, totals } = insights;
  const labels = { perPeriod: `Per ${bucketUnit}`, cumulative: 'Cumulative' };
  return (
    <ChartCard
      title={TITLE}
      hasHeadline={hasFigures}
      accessory={
        <TextButton
          label={labels[mode]}
          accessibilityLabel={`${TITLE}, ${labels[mode]}`}
          isDropdown
          isInline
          onPress={sheet.open}
        />
      }
    >
      {hasFigures && <ProfitHeadline totals={totals} />}
      <ProfitTrendChart insights={insights} dataKey={dataKey} mode={mode} />
      {hasFigures && <Divider />}
      {hasFigures && <InsightsFigureRows totals={totals} />}
      <OptionSheet<TrendMode>
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={TITLE}
        options={[
          { value: 'perPeriod', label: labels.perPeriod, detail: `Each ${bucketUnit} on its own` },
          {
            value: 'cumulative',
            label: labels.cumulative,
            detail: 'A running total over the period',
          },
        ]}
        value={mode}
        onChange={onModeChange}
      />
    </ChartCard>
  );
}
