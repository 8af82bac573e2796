import { ValidationError } from '../validation';

const HOURS_HEADER = /^\s*(hours|hrs)\s*$/i;
const MINUTES_HEADER = /^\s*(minutes|mins)\s*$/i;
const WHOLE_NUMBER = /^\d+$/;
const MINUTES_OF_HOUR = /^[0-5]?\d$/;

/**
 * Returns a function that completes the cell of the duration column at `columnIndex`, for layouts
 * in which a part of the duration is in another column.
 */
export function createDurationCompleter(
  headers: string[],
  columnIndex: number | undefined,
): (durationCell: string, cells: string[]) => string {
  if (columnIndex === undefined) return (durationCell) => durationCell;
  const minutesIndex = HOURS_HEADER.test(headers[columnIndex] ?? '')
    ? headers.findIndex((header) => MINUTES_HEADER.test(header))
    : -1;
  const precedesUnnamedColumn = headers[columnIndex + 1]?.trim() === '';

  return function completeDuration(durationCell, cells) {
    if (durationCell !== '' && !WHOLE_NUMBER.test(durationCell)) return durationCell;
    const nextCell = cells[columnIndex + 1] ?? '';
    if (precedesUnnamedColumn && durationCell !== '' && WHOLE_NUMBER.test(nextCell)) {
      throw new ValidationError(
        `“${durationCell},${nextCell}” is split over two columns. Put it in quotes`,
      );
    }
    // A Minutes value of 60 or more repeats the Hours value in another unit.
    const minutesCell = cells[minutesIndex]?.trim() ?? '';
    if (!MINUTES_OF_HOUR.test(minutesCell)) return durationCell;
    return `${durationCell || '0'}:${minutesCell.padStart(2, '0')}:00`;
  };
}
