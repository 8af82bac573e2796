import { openStorage } from '@/services/openStorage';
import { createServiceContext, type ServiceContext } from '@/services/serviceContext';
import { FakeBlocker } from '@/test/fakes/FakeBlocker';
import { FakeFileTransfer } from '@/test/fakes/FakeFileTransfer';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';
import { FakeNotifier } from '@/test/fakes/FakeNotifier';
import { US_LOCALE } from '@/test/fakes/locales';

import { createNodeSqliteDriver } from './nodeSqliteDriver';

/** Opens the app's services in Node, for scripts and benchmarks. */
export async function openNodeContext(databasePath = ':memory:'): Promise<ServiceContext> {
  const context = createServiceContext({
    databaseDriver: createNodeSqliteDriver(databasePath),
    keyValueStore: new FakeKeyValueStore(),
    blocker: new FakeBlocker(),
    notifier: new FakeNotifier(),
    fileTransfer: new FakeFileTransfer(),
    getDeviceLocale: () => US_LOCALE,
  });
  await openStorage(context);
  return context;
}
