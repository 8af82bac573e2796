import { createDatabase } from '@/database/createDatabase';
import type { Database } from '@/types/database';
import type { ServiceDependencies } from '@/types/dependencies';
import { createObservable, type Observable } from '@/utils/observable';
import { createTaskQueue, type TaskQueue } from '@/utils/taskQueue';

import { createSettingsStore, type SettingsStore } from './settingsStore';

/** The first parameter of every service. One instance exists per launch. */
export interface ServiceContext extends Pick<
  ServiceDependencies,
  'keyValueStore' | 'blocker' | 'notifier' | 'fileTransfer'
> {
  database: Database;
  settingsStore: SettingsStore;
  /** Serialises changes to the shield and the alerts. */
  trackerQueue: TaskQueue;
  /** True when the latest shield change was `clear()`. A failed write leaves `blockingApplied` stale. */
  isShieldCleared: Observable<boolean>;
  /** Sessions whose blocking the user turned off. A failed write leaves `blockingRequested` set. */
  unblockedSessionIds: Set<string>;
}

export function createServiceContext(dependencies: ServiceDependencies): ServiceContext {
  const { databaseDriver, keyValueStore, blocker, notifier, fileTransfer } = dependencies;
  return {
    keyValueStore,
    blocker,
    notifier,
    fileTransfer,
    database: createDatabase(databaseDriver),
    settingsStore: createSettingsStore(dependencies),
    trackerQueue: createTaskQueue(),
    isShieldCleared: createObservable(false),
    unblockedSessionIds: new Set(),
  };
}
