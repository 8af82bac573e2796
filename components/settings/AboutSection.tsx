import type { ReactNode } from 'react';

import { BrandMark } from '@/components/common/BrandMark';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { version } from '@/package.json';

export function AboutSection(): ReactNode {
  return (
    <>
      <SectionHeader title="About" />
      <RowGroup>
        <ListRow
          label="Your data stays with you"
          detail="Worthwhile has no account and collects nothing. Your data leaves this device only in files you export and in your device’s own backup."
          leading={<IconTile icon="lock-closed-outline" tone="positive" />}
        />
        <ListRow
          label="Worthwhile"
          value={`Version ${version}`}
          leading={<BrandMark size={38} />}
        />
      </RowGroup>
    </>
  );
}
