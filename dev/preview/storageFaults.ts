import type { DatabaseDriver } from '@/types/database';

import { interceptStatements, isWriteStatement } from '../interceptStatements';

/** The statements that fail, by value of the `storage` URL parameter. */
const FAULTS: Record<string, (sql: string) => boolean> = {
  failing: isWriteStatement,
  unreadable: (sql) => /^\s*(SELECT|WITH)\b/.test(sql),
  corrupt: () => true,
};

export function injectStorageFault(driver: DatabaseDriver, mode: string | null): DatabaseDriver {
  if (mode === null) return driver;
  const shouldFail = FAULTS[mode];
  if (!shouldFail) {
    throw new Error(`storage "${mode}" is not one of: ${Object.keys(FAULTS).join(', ')}`);
  }
  let isFaultActive = true;
  return {
    ...interceptStatements(driver, (sql) => {
      if (isFaultActive && shouldFail(sql)) throw new Error(`Injected failure: storage=${mode}`);
    }),
    // The fault belongs to the file, so a new file works.
    async deleteFile() {
      await driver.deleteFile();
      isFaultActive = false;
    },
  };
}
