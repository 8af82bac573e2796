import type { ReactNode } from 'react';

import { TextButton } from '@/components/common/TextButton';
import { formatPeriod } from '@/components/period/periodLabels';
import { openEntryModal } from '@/components/time/entryRoute';
import { TimeEntryList } from '@/components/time/TimeEntryList';
import { useProjectDetail } from '@/contexts/ProjectDetailContext';

import { ProjectListHeader } from './ProjectListHeader';

export function ProjectTimeTab(): ReactNode {
  const { project, period, range } = useProjectDetail();
  const header = (
    <ProjectListHeader title={formatPeriod(period)}>
      <TextButton
        label="Log time"
        icon="add"
        onPress={() => openEntryModal({ projectId: project.id })}
      />
    </ProjectListHeader>
  );
  return <TimeEntryList projectId={project.id} range={range} header={header} />;
}
