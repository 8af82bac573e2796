import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

import type { PickedFile } from '@/types/fileTransfer';

/** Returns the file at `path` as the document picker would. */
export async function openLocalFile(path: string): Promise<PickedFile> {
  const { size } = await stat(path);
  return { name: basename(path), sizeBytes: size, readBytes: () => readFile(path) };
}
