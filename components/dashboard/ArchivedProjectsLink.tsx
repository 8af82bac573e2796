import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TextButton } from '@/components/common/TextButton';
import { useFormatter } from '@/contexts/LocaleContext';

interface ArchivedProjectsLinkProps {
  archivedCount: number;
  /** Uses the short form that follows the count of active projects. */
  isInline?: boolean;
}

export function ArchivedProjectsLink({
  archivedCount,
  isInline = false,
}: ArchivedProjectsLinkProps): ReactNode {
  const { formatCount } = useFormatter();
  if (archivedCount === 0) return null;

  const fullLabel = formatCount(archivedCount, 'archived project');
  return (
    <TextButton
      label={isInline ? `${archivedCount} archived` : fullLabel}
      accessibilityLabel={fullLabel}
      icon={isInline ? undefined : 'archive-outline'}
      isInline={isInline}
      onPress={() => router.navigate('/archived')}
    />
  );
}
