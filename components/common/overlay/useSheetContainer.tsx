import {
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';

import { createObservable, type Observable } from '@/utils/observable';

import { WindowOverlay } from './WindowOverlay';

type Container = ComponentType<PropsWithChildren>;

function createContainer(isOwnerMounted: Observable<boolean>): Container {
  return function SheetContainer({ children }: PropsWithChildren): ReactNode {
    const isVisible = useSyncExternalStore(isOwnerMounted.subscribe, isOwnerMounted.getValue);
    return isVisible && <WindowOverlay>{children}</WindowOverlay>;
  };
}

/**
 * Returns a sheet's `containerComponent`, which is empty once the caller has unmounted. The library
 * keeps its portal until it sees a closing animation end, and the backdrop there blocks every touch.
 */
export function useSheetContainer(): Container {
  const [isOwnerMounted] = useState(() => createObservable(true));
  const [container] = useState(() => createContainer(isOwnerMounted));
  useEffect(() => {
    isOwnerMounted.setValue(true);
    return () => isOwnerMounted.setValue(false);
  }, [isOwnerMounted]);
  return container;
}
