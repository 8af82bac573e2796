import { resolve } from 'node:path';

import type { PickedFile } from '@/types/fileTransfer';

import { openLocalFile } from '../node/openLocalFile';

/**
 * Prints, as JSON, the result of `inspectFile` for the file named on the command line. On failure
 * it prints the cause and sets exit code 1.
 */
export async function runFileInspector(
  inspectFile: (file: PickedFile) => Promise<object>,
): Promise<void> {
  const [path, ...extraArguments] = process.argv.slice(2);
  try {
    if (path === undefined || extraArguments.length > 0) {
      throw new Error('Expected exactly one argument: FILE');
    }
    // npm runs scripts in the package root. INIT_CWD is the caller's working directory.
    const file = await openLocalFile(resolve(process.env.INIT_CWD ?? '.', path));
    console.log(JSON.stringify(await inspectFile(file), null, 2));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
