import type { ReactNode } from 'react';

import type { QueryState } from '@/hooks/useQuery';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonHeights } from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Chosen to match the content. */
  skeletonHeights: SkeletonHeights;
  children: (data: Data) => ReactNode;
}

export function LoadError({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title="Couldn’t load this"
      message="Your data has not changed."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** Renders a query's loading and error states, or `children` with its data. */
export function QueryView<Data>({
  query,
  skeletonHeights,
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.hasError) return <LoadError onRetry={query.retry} />;
  if (query.data === undefined) return <Skeleton cardHeights={skeletonHeights} />;
  return children(query.data);
}
