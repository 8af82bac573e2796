import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { Screen, ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { PeriodSheet } from '@/components/period/PeriodSheet';
import { useToday } from '@/contexts/LocaleContext';
import { ProjectDetailContext } from '@/contexts/ProjectDetailContext';
import { loadProjectDetail } from '@/database/projectDetail';
import type { Period, PeriodPreset } from '@/domain/dateRange';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useQuery } from '@/hooks/useQuery';

import { ProjectHeader } from './ProjectHeader';
import { ProjectTabNavigator } from './ProjectTabNavigator';

const PERIOD_PRESETS: PeriodPreset[] = [
  'thisMonth',
  'lastMonth',
  '30days',
  '12months',
  'thisYear',
  'allTime',
];

interface ProjectDetailScreenProps {
  projectId: string;
  /** The name of a period preset. Any other value selects this month. */
  initialPeriod?: string;
}

function returnToDashboard(): void {
  router.dismissTo('/');
}

export function ProjectDetailScreen({
  projectId,
  initialPeriod,
}: ProjectDetailScreenProps): ReactNode {
  const today = useToday();
  const periodSheet = useDisclosure();
  const [period, setPeriod] = useState<Period>(
    PERIOD_PRESETS.find((preset) => preset === initialPeriod) ?? 'thisMonth',
  );
  const query = useQuery(loadProjectDetail, { projectId, period, today });

  const [wasFound, setWasFound] = useState(false);
  if (query.data && !wasFound) setWasFound(true);
  const isDeleted = wasFound && query.data === null;
  useEffect(() => {
    if (isDeleted) returnToDashboard();
  }, [isDeleted]);

  if (!query.data || query.hasError) {
    // A title shown during the first load would flash before the project's name replaces it.
    const title = query.data === undefined && !query.hasError ? '' : 'Project';
    return (
      <ScrollScreen header={<ScreenHeader title={title} hasBackButton />}>
        <QueryView query={query} skeletonHeights={[260, 70, 70]}>
          {() =>
            !isDeleted && (
              <EmptyState
                icon="search-outline"
                title="Project not found"
                message="It may have been deleted."
                action={{ label: 'Go to Dashboard', onPress: returnToDashboard }}
              />
            )
          }
        </QueryView>
      </ScrollScreen>
    );
  }

  return (
    <ProjectDetailContext value={{ ...query.data, period, openPeriodSheet: periodSheet.open }}>
      <Screen header={<ProjectHeader />}>
        <ProjectTabNavigator projectId={projectId} />
      </Screen>
      <PeriodSheet
        isOpen={periodSheet.isOpen}
        onClose={periodSheet.close}
        presets={PERIOD_PRESETS}
        value={period}
        onChange={setPeriod}
      />
    </ProjectDetailContext>
  );
}
