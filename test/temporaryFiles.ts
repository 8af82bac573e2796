import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
});

/** Returns a path in a new directory that is deleted after the test file has run. */
export function createTemporaryPath(fileName = 'worthwhile.db'): string {
  const directory = mkdtempSync(join(tmpdir(), 'worthwhile-test-'));
  directories.push(directory);
  return join(directory, fileName);
}
