import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AppDriver } from './AppDriver';

interface TransferredFile {
  name: string;
  buffer: Buffer;
}

export const FIXTURE_FILE: TransferredFile = {
  name: 'worthwhile-backup-2027-01-21.json',
  buffer: readFileSync(join(__dirname, '../../test/fixtures/version1/backup.json')),
};

/** Opens Settings from the Dashboard, where it is a button on phones and a tab on tablets. */
export function openSettings(app: AppDriver) {
  return app.getControl('button', 'Settings').or(app.getControl('tab', 'Settings')).click();
}

/** Exports from Settings and returns the downloaded file. */
export async function exportBackupFile(app: AppDriver): Promise<TransferredFile> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export all data'),
  ]);
  return { name: download.suggestedFilename(), buffer: readFileSync(await download.path()) };
}

export function chooseBackupFile(app: AppDriver, file: TransferredFile) {
  return app.chooseFile(file.name, file.buffer);
}
