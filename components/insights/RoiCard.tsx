import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ExplainedFigure } from '@/components/figures/ExplainedFigure';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/contexts/LocaleContext';
import { rankProjects } from '@/domain/charts/roiRanking';
import type { ProjectResult } from '@/domain/insights';

import { ChartCard, type InsightsCardProps } from './ChartCard';
import { describeBreakEven } from './chartTexts';
import { RoiChart } from './RoiChart';
import { ShowAllButton } from './ShowAllButton';

const TITLE = 'ROI per project';
const MAX_ROW_COUNT = 7;

interface RoiCardProps extends InsightsCardProps {
  allTimeResults: ProjectResult[] | undefined;
}

export function RoiCard({ insights, dataKey, allTimeResults }: RoiCardProps): ReactNode {
  const projects = rankProjects(insights.projectResults, allTimeResults ?? []);
  const breakEvenText = describeBreakEven(projects, useFormatter());
  // With one project below break-even, `breakEvenText` already has its name and amount.
  const showsBreakEven = projects.filter(({ breakEvenMinor }) => breakEvenMinor > 0).length > 1;
  const chartProps = { dataKey, showsBreakEven };
  return (
    <ChartCard
      title={TITLE}
      accessory={
        projects.length > MAX_ROW_COUNT && (
          <ShowAllButton sheetTitle={TITLE} itemCount={projects.length} itemNoun="projects">
            <RoiChart projects={projects} {...chartProps} />
          </ShowAllButton>
        )
      }
    >
      <RoiChart projects={projects.slice(0, MAX_ROW_COUNT)} {...chartProps} />
      {allTimeResults && (
        <ExplainedFigure kind="breakEven" value={breakEvenText} style={styles.breakEven}>
          <AppText variant="caption" color="textMuted">
            {breakEvenText}
          </AppText>
        </ExplainedFigure>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  // With the hit slop, the padding makes one line of text a 44 pt touch target.
  breakEven: { paddingVertical: SPACING.sm, marginVertical: -SPACING.sm },
});
