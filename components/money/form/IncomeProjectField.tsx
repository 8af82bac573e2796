import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { OptionList } from '@/components/common/OptionList';
import { ProjectMonogram } from '@/components/common/ProjectMonogram';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { Project } from '@/domain/project';
import { listProjectChoices, type TransactionFormValues } from '@/domain/transactionForm';

export function IncomeProjectField({ projects }: { projects: Project[] }): ReactNode {
  const { field } = useController<TransactionFormValues, 'incomeProjectId'>({
    name: 'incomeProjectId',
  });
  const [initialId] = useState(field.value);
  const options = listProjectChoices(projects, [initialId]).map((project) => ({
    value: project.id,
    label: project.name,
    detail: project.status === 'archived' ? 'Archived' : undefined,
    leading: <ProjectMonogram project={project} size={32} />,
  }));

  return (
    <>
      <SectionHeader title="Earned by" />
      <OptionList options={options} value={field.value} onChange={field.onChange} />
    </>
  );
}
