import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readCsvFixture(name: string): Buffer {
  return readFileSync(join(__dirname, '../../test/fixtures/csv', name));
}
