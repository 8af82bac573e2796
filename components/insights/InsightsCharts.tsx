import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Grid } from '@/components/common/Grid';
import { SPACING } from '@/constants/theme';
import type { TrendMode } from '@/domain/charts/timeSeries';
import type { Insights, ProjectResult } from '@/domain/insights';
import { useLayoutSize } from '@/hooks/useLayout';

import { ActivityCard } from './ActivityCard';
import { CategoryCard } from './CategoryCard';
import { IncomeCostCard } from './IncomeCostCard';
import { InsightsTiles } from './InsightsTiles';
import { ProfitTrendCard } from './ProfitTrendCard';
import { RoiCard } from './RoiCard';

interface InsightsChartsProps {
  insights: Insights;
  allTimeResults: ProjectResult[] | undefined;
  hourlyRateMinor: number;
  trendMode: TrendMode;
  onTrendModeChange: (mode: TrendMode) => void;
}

function WideRow({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.main}>{main}</View>
      <View style={styles.side}>{side}</View>
    </View>
  );
}

/** Arranges the figures and the cards for the width of the window. */
export function InsightsCharts({
  insights,
  allTimeResults,
  hourlyRateMinor,
  trendMode,
  onTrendModeChange,
}: InsightsChartsProps): ReactNode {
  const layoutSize = useLayoutSize();
  const { range, projectId, categoryExpenses } = insights;
  const cardProps = { insights, dataKey: `${range.startDate} ${range.endDate} ${projectId}` };

  const trendCard = (
    <ProfitTrendCard
      {...cardProps}
      hasFigures={layoutSize === 'compact'}
      mode={trendMode}
      onModeChange={onTrendModeChange}
    />
  );
  const incomeCostCard = <IncomeCostCard {...cardProps} />;
  const roiCard = <RoiCard {...cardProps} allTimeResults={allTimeResults} />;
  const activityCard = <ActivityCard {...cardProps} />;
  const categoryCard = (
    <CategoryCard expenses={categoryExpenses} columnCount={layoutSize === 'wide' ? 3 : 1} />
  );

  if (layoutSize === 'compact') {
    return (
      <>
        {trendCard}
        {incomeCostCard}
        {roiCard}
        {activityCard}
        {categoryCard}
      </>
    );
  }
  return (
    <View style={styles.column}>
      <InsightsTiles insights={insights} hourlyRateMinor={hourlyRateMinor} />
      {layoutSize === 'wide' ? (
        <>
          <WideRow main={trendCard} side={roiCard} />
          <WideRow main={incomeCostCard} side={activityCard} />
          {categoryCard}
        </>
      ) : (
        <>
          {trendCard}
          <Grid columnCount={2}>
            {roiCard}
            {activityCard}
            {incomeCostCard}
            {categoryCard}
          </Grid>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.lg },
  main: { flex: 3 },
  side: { flex: 2 },
});
