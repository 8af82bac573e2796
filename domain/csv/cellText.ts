import { ValidationError } from '../validation';

const DEFAULT_EXCERPT_LENGTH = 40;

/** Cuts between code points, which is also how the schemas and SQLite count length. */
export function shortenText(text: string, maxLength: number): string {
  return Array.from(text.slice(0, 2 * maxLength))
    .slice(0, maxLength)
    .join('')
    .trimEnd();
}

/** Returns the beginning of `cell`, for a message or a label. */
export function getExcerpt(cell: string, maxLength = DEFAULT_EXCERPT_LENGTH): string {
  const excerpt = shortenText(cell, maxLength);
  return (excerpt === cell ? cell : `${excerpt}…`).replace(/\s+/g, ' ');
}

/** Returns the rejection of a cell. `expectation` completes the sentence "“cell” is not …". */
export function createCellError(cell: string, expectation: string): ValidationError {
  return new ValidationError(`“${getExcerpt(cell)}” is not ${expectation}`);
}
