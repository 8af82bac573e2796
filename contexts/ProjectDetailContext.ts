import type { ProjectDetail } from '@/database/projectDetail';
import type { Period } from '@/domain/dateRange';

import { createRequiredContext } from './createRequiredContext';

/** What the Time, Money and Changelog tabs of one project share. */
interface ProjectDetailState extends ProjectDetail {
  period: Period;
  openPeriodSheet: () => void;
}

export const [ProjectDetailContext, useProjectDetail] =
  createRequiredContext<ProjectDetailState>('ProjectDetailContext');
