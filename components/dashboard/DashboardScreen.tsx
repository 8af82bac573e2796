import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/contexts/LocaleContext';
import { type DashboardPeriod, loadDashboard } from '@/database/dashboard';
import { useContentPadding, useLayoutSize } from '@/hooks/useLayout';
import { useQuery } from '@/hooks/useQuery';

import { FirstLaunch } from './FirstLaunch';
import { PhoneHeader } from './PhoneHeader';
import { ProjectCardList } from './ProjectCardList';
import { RatePrompt } from './RatePrompt';
import { TabletHeader } from './TabletHeader';
import { TotalHeadline } from './TotalHeadline';
import { TotalTiles } from './TotalTiles';

const TILE_HEIGHT = 102;
const CARD_HEIGHT = 226;
const TILE_PAIR = [TILE_HEIGHT, TILE_HEIGHT];
const CARD_PAIR = [CARD_HEIGHT, CARD_HEIGHT];
const SKELETON_HEIGHTS = {
  compact: [TILE_HEIGHT, CARD_HEIGHT, CARD_HEIGHT],
  medium: [TILE_PAIR, TILE_PAIR, CARD_PAIR, CARD_PAIR],
  wide: [[...TILE_PAIR, ...TILE_PAIR], CARD_PAIR, CARD_PAIR],
};

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const contentPadding = useContentPadding();
  const layoutSize = useLayoutSize();
  const isCompact = layoutSize === 'compact';
  const [period, setPeriod] = useState<DashboardPeriod>('thisMonth');
  const query = useQuery(loadDashboard, { period, today });

  const dashboard = query.hasError ? undefined : query.data;
  const hasProjects =
    dashboard !== undefined && dashboard.overviews.length + dashboard.archivedCount > 0;
  const header = isCompact ? (
    <PhoneHeader />
  ) : (
    <TabletHeader hasControls={hasProjects} period={period} onPeriodChange={setPeriod} />
  );

  if (!hasProjects) {
    return (
      <Screen header={header}>
        <ScrollView contentContainerStyle={[styles.content, contentPadding]}>
          <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS[layoutSize]}>
            {() => <FirstLaunch />}
          </QueryView>
        </ScrollView>
      </Screen>
    );
  }

  const { totals, overviews } = dashboard;
  return (
    <Screen header={header}>
      <ProjectCardList
        dashboard={dashboard}
        header={
          <>
            {isCompact ? (
              <TotalHeadline totals={totals} period={period} onPeriodChange={setPeriod} />
            ) : (
              <TotalTiles totals={totals} />
            )}
            <RatePrompt projects={overviews.map(({ project }) => project)} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.sm },
});
