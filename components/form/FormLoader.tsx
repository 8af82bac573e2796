import { type ReactNode, useState } from 'react';

import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import type { QueryState } from '@/hooks/useQuery';

import { FormLayout } from './FormLayout';

interface FormLoaderProps<Data> {
  title: string;
  /** A result of null means that the record to edit does not exist. */
  query: QueryState<Data | null>;
  children: (data: Data) => ReactNode;
}

/**
 * Renders a form once its data has loaded. After that the form stays mounted with the last data
 * that loaded, so a failed reload or a deleted record does not discard what was typed.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactNode {
  const [loadedData, setLoadedData] = useState<Data | null>(null);
  const data = query.data ?? loadedData;
  if (data !== loadedData) setLoadedData(data);

  if (data !== null) return children(data);
  return (
    <FormLayout title={title}>
      <QueryView query={query} skeletonHeights={[90, 150]}>
        {() => (
          <EmptyState icon="search-outline" title="Not found" message="It may have been deleted." />
        )}
      </QueryView>
    </FormLayout>
  );
}
