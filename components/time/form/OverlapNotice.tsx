import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { useFormatter } from '@/contexts/LocaleContext';
import { listOverlaps } from '@/database/timeOverlaps';
import type { EntrySpan } from '@/domain/timeEntry';
import { useQuery } from '@/hooks/useQuery';
import { formatDuration } from '@/utils/durationFormat';

/** Names the entry that `span` overlaps most. An overlap does not prevent saving. */
export function OverlapNotice({ entryId, span }: { entryId: string; span: EntrySpan }): ReactNode {
  const { formatCount } = useFormatter();
  const [overlap, ...otherOverlaps] = useQuery(listOverlaps, { id: entryId, ...span }).data ?? [];
  if (!overlap) return null;

  const { projectName, activityName, overlapMs } = overlap;
  const overlapText = `Overlaps ${projectName} · ${activityName} by ${formatDuration(overlapMs)}`;
  const othersText = formatCount(otherOverlaps.length, 'other entry', 'other entries');
  return (
    <Notice
      tone="warning"
      message={otherOverlaps.length > 0 ? `${overlapText}, and ${othersText}` : overlapText}
    />
  );
}
