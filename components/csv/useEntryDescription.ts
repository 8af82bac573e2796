import { useFormatter } from '@/contexts/LocaleContext';
import { getEntryDurationMs } from '@/domain/timeEntry';
import type { PlannedEntry } from '@/services/csv/planImport';
import { formatDate } from '@/utils/dateFormat';
import { formatDuration } from '@/utils/durationFormat';

interface EntryDescription {
  names: string;
  times: string;
  duration: string;
}

/** Returns a function that formats an entry. The date is absolute, to compare with the file. */
export function useEntryDescription(): (entry: PlannedEntry) => EntryDescription {
  const { formatTime } = useFormatter();
  return ({ draft, project, activity }) => ({
    names: `${project.name} · ${activity.name}`,
    times: `${formatDate(draft.startMs)}, ${formatTime(draft.startMs)} – ${formatTime(draft.endMs)}`,
    duration: formatDuration(getEntryDurationMs(draft)),
  });
}
