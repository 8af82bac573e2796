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

interface SaveOptions {
  includesSettings: boolean;
  /** Offers the rate to past entries even when it has not changed. */
  appliesRate: boolean;
}

/** Returns the action that saves the project form, closes it and offers a changed rate to past entries. */
export function useSaveProject(
  storedProject: Project | undefined,
): Action<[ProjectFormOutput, SaveOptions]> {
  const services = useServices();
  const settings = useSettings();
  const { closeForm } = useFormHost();
  const pastEntriesOffer = usePastEntriesOffer();
  const [projectId] = useState(() => storedProject?.id ?? createUuid());

  return useAction(
    'Couldn’t save the project',
    async (output: ProjectFormOutput, options: SaveOptions) => {
      if (options.includesSettings) await services.settingsStore.updateSettings(output.settings);
      const project = await saveProject(services, projectId, output.details);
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
