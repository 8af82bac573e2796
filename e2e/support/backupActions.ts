import { readFile } from 'node:fs/promises';

import type { AppDriver } from './AppDriver';

interface TransferredFile {
  name: string;
  buffer: Buffer;
}

/** Exports from Settings and returns the downloaded file. */
export async function exportBackupFile(app: AppDriver): Promise<TransferredFile> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export all data'),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

export function chooseBackupFile(app: AppDriver, file: TransferredFile) {
  return app.chooseFile(file.name, file.buffer);
}
