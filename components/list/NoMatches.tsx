import type { ReactNode } from 'react';

import { EmptyState } from '@/components/common/EmptyState';

interface NoMatchesProps {
  searchText: string;
  /** The fields that the search covers: "note, project or activity". */
  searchFieldsText: string;
  /** Omitted when no filter is active. */
  onClearFilters?: () => void;
}

/** The empty state of a list whose search or filters exclude every record. */
export function NoMatches({
  searchText,
  searchFieldsText,
  onClearFilters,
}: NoMatchesProps): ReactNode {
  const searchTerm = searchText.trim();
  const filterSuffix = onClearFilters ? ' with these filters' : '';
  return (
    <EmptyState
      icon={searchTerm ? 'search-outline' : 'funnel-outline'}
      tone="neutral"
      title="No results"
      message={
        searchTerm
          ? `No ${searchFieldsText} matches “${searchTerm}”${filterSuffix}.`
          : 'Nothing matches these filters.'
      }
      action={
        onClearFilters && { label: 'Clear filters', variant: 'secondary', onPress: onClearFilters }
      }
    />
  );
}
