import type { ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { DefaultRateSheet } from '@/components/settings/DefaultRateSheet';
import type { Project } from '@/domain/project';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useSettings } from '@/hooks/useSettings';

/** Offers to set the default rate while it is 0 and one of `projects` inherits it. */
export function RatePrompt({ projects }: { projects: Project[] }): ReactNode {
  const { defaultHourlyRateMinor } = useSettings();
  const rateSheet = useDisclosure();
  const isInherited = projects.some(({ hourlyRateMinor }) => hourlyRateMinor === null);
  return (
    <>
      {defaultHourlyRateMinor === 0 && isInherited && (
        <RowGroup>
          <ListRow
            label="Set your hourly rate"
            detail="Until you do, your time counts as free."
            leading={<IconTile icon="pricetag-outline" />}
            onPress={rateSheet.open}
          />
        </RowGroup>
      )}
      <DefaultRateSheet isOpen={rateSheet.isOpen} onClose={rateSheet.close} />
    </>
  );
}
