import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { SqlReader } from '@/types/database';
import { logError } from '@/utils/logError';

export interface QueryState<Data> {
  /** The latest result. It is undefined before the first one and remains during a reload. */
  data: Data | undefined;
  hasError: boolean;
  /** True while `data` belongs to earlier parameters or an earlier database revision. */
  isStale: boolean;
  retry: () => void;
}

interface Outcome<Data> {
  requestKey: string;
  data: Data | undefined;
  hasError: boolean;
}

/**
 * Runs `query`, and runs it again when `parameters` change or a write commits. A screen that is
 * not focused waits until it is. `parameters` are compared by their JSON text.
 */
export function useQuery<Data, QueryParameters extends unknown[]>(
  query: (reader: SqlReader, ...parameters: QueryParameters) => Promise<Data>,
  ...parameters: QueryParameters
): QueryState<Data> {
  const { database } = useServices();
  const revision = useSyncExternalStore(database.subscribe, database.getRevision);
  const isFocused = useIsFocused();
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);

  const requestKey = JSON.stringify([parameters, revision, retryCount]);
  const isStale = outcome?.requestKey !== requestKey;
  const shouldLoad = isStale && (isFocused || outcome === null);
  const runQuery = useEffectEvent(() => database.read((reader) => query(reader, ...parameters)));

  useEffect(() => {
    if (!shouldLoad) return;
    let isLatestRequest = true;
    runQuery().then(
      (data) => {
        if (isLatestRequest) setOutcome({ requestKey, data, hasError: false });
      },
      (error: unknown) => {
        logError(error);
        if (!isLatestRequest) return;
        setOutcome((previous) => ({ requestKey, data: previous?.data, hasError: true }));
      },
    );
    return () => {
      isLatestRequest = false;
    };
  }, [requestKey, shouldLoad]);

  return {
    data: outcome?.data,
    hasError: outcome?.hasError ?? false,
    isStale,
    retry: () => setRetryCount((count) => count + 1),
  };
}
