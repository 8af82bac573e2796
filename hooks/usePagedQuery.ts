import { useRef, useState } from 'react';

import { PAGE_SIZE } from '@/constants/paging';
import { useServices } from '@/contexts/ServicesContext';
import type { SqlReader } from '@/types/database';
import type { PageRequest } from '@/types/paging';

import { type QueryState, useQuery } from './useQuery';

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  /** Identifies the filter for which `data` was loaded. */
  dataFilterKey: string | undefined;
  /** The database revision at which `data` was loaded. */
  dataRevision: number | undefined;
  loadNextPage: () => void;
}

interface LoadedPages<Item> {
  filterKey: string;
  revision: number;
  items: Item[];
  hasNextPage: boolean;
}

/**
 * Like `useQuery`, for a list that is paged by keyset. After a write it reloads as many items as
 * were shown, so that the scroll position remains.
 */
export function usePagedQuery<Item, Filter>(
  loadPage: (reader: SqlReader, request: PageRequest<Item, Filter>) => Promise<Item[]>,
  filter: Filter,
): PagedQueryState<Item> {
  const { database } = useServices();
  const loadedPagesRef = useRef<LoadedPages<Item> | null>(null);
  const [pageRequestCount, setPageRequestCount] = useState(0);
  const filterKey = JSON.stringify(filter);

  async function loadPages(reader: SqlReader): Promise<LoadedPages<Item>> {
    const revision = database.getRevision();
    const previous = loadedPagesRef.current;
    const shownItems = previous?.filterKey === filterKey ? previous.items : [];
    const currentItems = previous?.revision === revision ? shownItems : [];
    const limit = Math.max(PAGE_SIZE, shownItems.length - currentItems.length);
    const page = await loadPage(reader, { filter, cursor: currentItems.at(-1) ?? null, limit });
    const items = [...currentItems, ...page];
    loadedPagesRef.current = { filterKey, revision, items, hasNextPage: page.length === limit };
    return loadedPagesRef.current;
  }

  const query = useQuery<LoadedPages<Item>, unknown[]>(loadPages, filterKey, pageRequestCount);

  function loadNextPage(): void {
    if (query.data?.hasNextPage) setPageRequestCount(pageRequestCount + 1);
  }

  return {
    ...query,
    data: query.data?.items,
    dataFilterKey: query.data?.filterKey,
    dataRevision: query.data?.revision,
    loadNextPage,
  };
}
