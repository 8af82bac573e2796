import { useEffect, useEffectEvent, useState } from 'react';

import { TRANSITION_MS } from '@/constants/theme';
import type { PagedQueryState } from '@/hooks/usePagedQuery';

interface ListTransition<Item> {
  items: Item[] | undefined;
  isAnimating: boolean;
}

/**
 * Returns the items to render. The result of a write is delayed by one task, so that the cells
 * enable their animations and `prepareList` runs first. New pages and filters are not animated.
 */
export function useListTransition<Item>(
  { data: items, dataRevision: revision }: PagedQueryState<Item>,
  prepareList: () => void,
): ListTransition<Item> {
  const [rendered, setRendered] = useState({ items, revision });
  const [isAnimating, setIsAnimating] = useState(false);
  const onBeforeChange = useEffectEvent(prepareList);

  if (items !== rendered.items && !isAnimating) {
    if (rendered.items && revision !== rendered.revision) setIsAnimating(true);
    else setRendered({ items, revision });
  }

  useEffect(() => {
    if (!isAnimating) return;
    const startTimeout = setTimeout(() => {
      onBeforeChange();
      setRendered({ items, revision });
    }, 0);
    const endTimeout = setTimeout(() => setIsAnimating(false), 2 * TRANSITION_MS);
    return () => {
      clearTimeout(startTimeout);
      clearTimeout(endTimeout);
    };
  }, [isAnimating, items, revision]);

  return { items: rendered.items, isAnimating };
}
