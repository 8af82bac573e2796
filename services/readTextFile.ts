import { ValidationError } from '@/domain/validation';
import type { PickedFile } from '@/types/fileTransfer';

/** Decimal, as the file managers of iOS and Android show sizes. */
export const BYTES_PER_MEGABYTE = 1_000_000;

/**
 * Returns the UTF-8 text of `file`, without a byte order mark. Throws a ValidationError for any
 * other encoding, and for a file over `maxMegabytes`, which is not read.
 */
export async function readTextFile(file: PickedFile, maxMegabytes: number): Promise<string> {
  if (file.sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    throw new ValidationError(`This file is too large. The limit is ${maxMegabytes} MB.`);
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ValidationError(
      'This file is damaged or isn’t UTF-8 text. Save it as UTF-8 (“CSV UTF-8” in a spreadsheet), then choose it again.',
      { cause: error },
    );
  }
}
