import type { ReactNode } from 'react';

import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { RowGroup } from '@/components/common/RowGroup';
import { MAX_ACTIVITY_NAME_LENGTH, MAX_PROJECT_NAME_LENGTH } from '@/constants/limits';
import { getExcerpt } from '@/domain/csv/cellText';
import type { ExcludedRow } from '@/domain/csv/csvRows';
import type { ImportPreview } from '@/services/csv/importTime';

import { createItemSource, DetailRow, type DetailRowProps } from './DetailRow';
import { useEntryDescription } from './useEntryDescription';

const MAX_ORIGINAL_NAME_LENGTH = 200;

function describeExcludedRow({ line, reason }: ExcludedRow): { label: string; detail: string } {
  return { label: `Line ${line}`, detail: reason };
}

/** What an import adds besides entries, and every row that it leaves out. */
export function ImportDetails({ preview }: { preview: ImportPreview }): ReactNode {
  const describeEntry = useEntryDescription();
  const details: DetailRowProps[] = [
    {
      label: 'Rejected rows',
      icon: 'alert-circle-outline',
      tone: 'negative',
      explanation:
        'These rows aren’t imported. To include them, correct these lines and import the file again.',
      source: createItemSource(preview.rejectedRows, describeExcludedRow),
    },
    {
      label: 'Shortened names',
      icon: 'cut-outline',
      tone: 'warning',
      explanation: `A project’s name can have ${MAX_PROJECT_NAME_LENGTH} characters, and an activity’s ${MAX_ACTIVITY_NAME_LENGTH}.`,
      source: createItemSource(preview.shortenedNames, ({ name, originalName }) => ({
        label: name,
        detail: `Was “${getExcerpt(originalName, MAX_ORIGINAL_NAME_LENGTH)}”`,
      })),
    },
    {
      label: 'New projects',
      icon: 'folder-outline',
      tone: 'accent',
      explanation: 'None of your projects had these names. They use your default hourly rate.',
      source: createItemSource(preview.newProjects, (project) => ({
        label: project.name,
        leading: <ProjectMonogram project={project} />,
      })),
    },
    {
      label: 'New activities',
      icon: 'shapes-outline',
      tone: 'accent',
      explanation: 'A row without an activity uses its first tag, or else “General”.',
      source: createItemSource(preview.newActivities, ({ name }) => ({ label: name })),
    },
    {
      label: 'Duplicates',
      icon: 'copy-outline',
      tone: 'neutral',
      explanation: 'These rows aren’t imported, because you already have them as entries.',
      source: createItemSource(preview.duplicates, (entry) => {
        const { names, times } = describeEntry(entry);
        return { label: `Line ${entry.draft.line}`, detail: `${names}\n${times}` };
      }),
    },
    {
      label: 'Titles and totals',
      icon: 'text-outline',
      tone: 'neutral',
      explanation: 'These lines aren’t entries, so they are skipped.',
      source: createItemSource(preview.skippedRows, describeExcludedRow),
    },
  ];
  const visibleDetails = details.filter(({ source }) => source.itemCount > 0);
  if (visibleDetails.length === 0) return null;
  return (
    <RowGroup>
      {visibleDetails.map((detail) => (
        <DetailRow key={detail.label} {...detail} />
      ))}
    </RowGroup>
  );
}
