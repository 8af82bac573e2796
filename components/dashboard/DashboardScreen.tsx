import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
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

export function DashboardScreen(): ReactNode {
  const today = useToday();
  const contentPadding = useContentPadding();
  const isCompact = useLayoutSize() === 'compact';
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
          <QueryView query={query} skeletonHeights={[110, 230, 230]}>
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
  content: { flexGrow: 1 },
});
