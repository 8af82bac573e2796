import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { AppDriver } from './AppDriver';

export function readCsvFixture(name: string): Buffer {
  return readFileSync(join(__dirname, '../../test/fixtures/csv', name));
}

/** Chooses a file in any step of the import screen. */
export async function chooseCsvFile(app: AppDriver, name: string, content: string | Buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(/^(Choose a|Choose another|Change) file$/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
