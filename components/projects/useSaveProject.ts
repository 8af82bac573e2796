import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { usePastEntriesOffer } from '@/components/settings/usePastEntriesOffer';
import { useFormHost } from '@/contexts/FormHostContext';
import { useServices } from '@/contexts/ServicesContext';
import { getEffectiveRate, type Project } from '@/domain/project';
import type { ProjectFormOutput } from '@/domain/projectForm';
import { type Action, useAction } from '@/hooks/useAction';
import { useSettings } from '@/hooks/useSettings';
import { saveProject } from '@/services/projects';
import { showToast } from '@/utils/feedback/toasts';

import { STATUS_CHANGE_MESSAGES } from './statusMessages';
import { useProjectActions } from './useProjectActions';

interface SaveOptions {
  includesSettings: boolean;
  /** Offers the rate to past entries even when it has not changed. */
  appliesRate: boolean;
}

/** Returns the action that saves and closes the form, then offers a new rate to past entries. */
export function useSaveProject(
  storedProject: Project | undefined,
): Action<[ProjectFormOutput, SaveOptions]> {
  const services = useServices();
  const settings = useSettings();
  const { closeForm } = useFormHost();
  const { prepareArchiving } = useProjectActions();
  const pastEntriesOffer = usePastEntriesOffer();
  const [projectId] = useState(() => storedProject?.id ?? createUuid());

  return useAction(
    'Couldn’t save the project',
    async (output: ProjectFormOutput, options: SaveOptions) => {
      const hasNewStatus = storedProject !== undefined && storedProject.status !== output.status;
      const isArchiving = hasNewStatus && output.status === 'archived';
      if (isArchiving && !(await prepareArchiving({ ...storedProject, ...output.details }))) return;

      if (options.includesSettings) await services.settingsStore.updateSettings(output.settings);
      const project = await saveProject(services, projectId, {
        ...output.details,
        status: output.status,
      });
      if (hasNewStatus) showToast(STATUS_CHANGE_MESSAGES[output.status]);
      closeForm();

      const rateMinor = getEffectiveRate(project, settings);
      if (options.appliesRate) {
        await pastEntriesOffer.run({ projectId, rateMinor }, 'request');
      } else if (storedProject && getEffectiveRate(storedProject, settings) !== rateMinor) {
        await pastEntriesOffer.run({ projectId, rateMinor }, 'rateChange');
      }
    },
  );
}
