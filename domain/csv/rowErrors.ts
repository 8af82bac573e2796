import { ValidationError } from '../validation';
import { shortenText } from './nameResolver';

const MAX_EXCERPT_LENGTH = 40;

/** Returns the beginning of `cell`, for a message or a label. */
export function getExcerpt(cell: string): string {
  const excerpt = shortenText(cell, MAX_EXCERPT_LENGTH);
  return (excerpt === cell ? cell : `${excerpt}…`).replace(/\s+/g, ' ');
}

/** Returns the rejection of a cell. `expectation` completes the sentence "“cell” is not …". */
export function createCellError(cell: string, expectation: string): ValidationError {
  return new ValidationError(`“${getExcerpt(cell)}” is not ${expectation}`);
}
