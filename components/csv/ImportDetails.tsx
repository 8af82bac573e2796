import type { ReactNode } from 'react';

import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { RowGroup } from '@/components/common/RowGroup';
import { MAX_ACTIVITY_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { getExcerpt } from '@/domain/csv/cellText';
import type { ExcludedRow } from '@/domain/csv/csvRows';
import type { ImportPreview } from '@/services/csv/importTime';

import { DetailRow } from './DetailRow';
import { useEntryDescription } from './useEntryDescription';

const MAX_ORIGINAL_NAME_LENGTH = 200;

function describeExcludedRow({ line, reason }: ExcludedRow): { label: string; detail: string } {
  return { label: `Line ${line}`, detail: reason };
}

/** What an import adds besides entries, and every row that it leaves out. */
export function ImportDetails({ preview }: { preview: ImportPreview }): ReactNode {
  const { newProjects, newActivities, shortenedNames, duplicates, rejectedRows, skippedRows } =
    preview;
  const describeEntry = useEntryDescription();
  return (
    <RowGroup>
      {rejectedRows.length > 0 && (
        <DetailRow
          label="Rejected rows"
          icon="alert-circle-outline"
          tone="negative"
          explanation="These rows aren’t imported. To include them, correct these lines and import the file again."
          items={rejectedRows}
          describeItem={describeExcludedRow}
        />
      )}
      {shortenedNames.length > 0 && (
        <DetailRow
          label="Shortened names"
          icon="cut-outline"
          tone="warning"
          explanation={`A project’s name can have ${MAX_PROJECT_NAME_LENGTH} characters, and an activity’s ${MAX_ACTIVITY_NAME_LENGTH}.`}
          items={shortenedNames}
          describeItem={({ name, originalName }) => ({
            label: name,
            detail: `Was “${getExcerpt(originalName, MAX_ORIGINAL_NAME_LENGTH)}”`,
          })}
        />
      )}
      {newProjects.length > 0 && (
        <DetailRow
          label="New projects"
          icon="folder-outline"
          tone="accent"
          explanation="None of your projects had these names. They use your default hourly rate."
          items={newProjects}
          describeItem={(project) => ({
            label: project.name,
            leading: <ProjectMonogram project={project} />,
          })}
        />
      )}
      {newActivities.length > 0 && (
        <DetailRow
          label="New activities"
          icon="pricetag-outline"
          tone="accent"
          explanation="A row without an activity uses its first tag, or else “General”."
          items={newActivities}
          describeItem={(activity) => ({ label: activity.name })}
        />
      )}
      {duplicates.length > 0 && (
        <DetailRow
          label="Duplicates"
          icon="copy-outline"
          tone="neutral"
          explanation="These rows aren’t imported, because you already have them as entries."
          items={duplicates}
          describeItem={(entry) => {
            const { names, times } = describeEntry(entry);
            return { label: `Line ${entry.draft.line}`, detail: `${names}\n${times}` };
          }}
        />
      )}
      {skippedRows.length > 0 && (
        <DetailRow
          label="Titles and totals"
          icon="text-outline"
          tone="neutral"
          explanation="These lines aren’t entries, so they are skipped."
          items={skippedRows}
          describeItem={describeExcludedRow}
        />
      )}
    </RowGroup>
  );
}
