import { insertRecords } from '@/database/records';
import type { Records } from '@/domain/records';
import type { Settings } from '@/domain/settings';
import { openStorage } from '@/services/openStorage';
import { createServiceContext } from '@/services/serviceContext';
import type { DeviceLocale } from '@/types/deviceLocale';

import { FakeBlocker } from './fakes/FakeBlocker';
import { FakeFileTransfer } from './fakes/FakeFileTransfer';
import { FakeKeyValueStore } from './fakes/FakeKeyValueStore';
import { FakeNotifier } from './fakes/FakeNotifier';
import { US_LOCALE } from './fakes/locales';
import { TestDatabaseDriver } from './fakes/TestDatabaseDriver';

export interface TestContextOptions {
  records?: Partial<Records>;
  settings?: Partial<Settings>;
  locale?: DeviceLocale;
  /** Defaults to an in-memory database, which does not survive `restartContext`. */
  databasePath?: string;
}

function createFakes({ locale = US_LOCALE, databasePath }: TestContextOptions) {
  return {
    databaseDriver: new TestDatabaseDriver(databasePath),
    keyValueStore: new FakeKeyValueStore(),
    blocker: new FakeBlocker(),
    notifier: new FakeNotifier(),
    fileTransfer: new FakeFileTransfer(),
    getDeviceLocale: () => locale,
  };
}

async function openContext(fakes: ReturnType<typeof createFakes>) {
  const context = { ...createServiceContext(fakes), ...fakes, fakes };
  await openStorage(context);
  return context;
}

/** A service context whose device members are the fakes. */
export type TestContext = Awaited<ReturnType<typeof openContext>>;

export async function createTestContext(options: TestContextOptions = {}): Promise<TestContext> {
  const context = await openContext(createFakes(options));
  await context.settingsStore.updateSettings(options.settings ?? {});
  await context.database.write((writer) => insertRecords(writer, options.records ?? {}));
  return context;
}

/** Simulates a process restart: the stored data and the device's state remain. */
export async function restartContext(context: TestContext): Promise<TestContext> {
  await context.database.close();
  return openContext(context.fakes);
}
