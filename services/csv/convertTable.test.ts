import * as fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { findSpanError, getEntryDurationMs } from '@/domain/timeEntry';
import { setTimeZone } from '@/test/clock';
import { convertText, formatSpans } from '@/test/csvImport';

const convertTimedRows = (...rows: string[]) =>
  convertText(['Date,Start,End,Duration', ...rows].join('\n'));
const convertHourRows = (...rows: string[]) => convertText(['Date,Hours', ...rows].join('\n'));

describe('start and end', () => {
  test.each(['18:25 min', '0.5 h'])('they take precedence over the duration %s', async (cell) => {
    const { drafts } = await convertTimedRows(`2025-04-28,19:21:21,19:39:46,${cell}`);
    expect(drafts.map(getEntryDurationMs)).toEqual([1_105_000]);
  });

  test.each([
    ['Paused (seconds)', '300'],
    ['Break (min)', '5'],
    ['Pause', '0:05'],
  ])('the column %s is subtracted', async (header, cell) => {
    const { drafts } = await convertText(`Date,Start,End,${header}\n2025-04-28,9:00,9:30,${cell}`);
    expect(drafts.map(getEntryDurationMs)).toEqual([25 * MINUTE_MS]);
  });

  test.each([
    ['the device’s time zone', 'Start,End\n2025-07-01 09:00,2025-07-01 10:00', '13:00Z'],
    ['the cell’s offset', 'Start,End\n2025-07-01T09:00+02:00,2025-07-01T10:00+02:00', '07:00Z'],
    ['the header’s offset', 'Start (UTC),End (UTC)\n2025-07-01 09:00,2025-07-01 10:00', '09:00Z'],
  ])('a time is read in %s', async (_, text, expectedTime) => {
    setTimeZone('America/New_York');
    expect((await convertText(text)).drafts[0].startMs).toBe(
      Date.parse(`2025-07-01T${expectedTime}`),
    );
  });

  test.each([
    ['an earlier end is on the next day', '22:00,00:45,', '22:00:00 – 2020-07-03 00:45:00'],
    ['24:00 is the end of the day', '22:00,24:00,', '22:00:00 – 2020-07-03 00:00:00'],
    ['a duration gives the missing end', '14:00,,1:30', '14:00:00 – 2020-07-02 15:30:00'],
    ['a duration gives the missing start', ',14:00,1:30', '12:30:00 – 2020-07-02 14:00:00'],
  ])('%s', async (_, cells, expectedSpan) => {
    expect(formatSpans(await convertTimedRows(`2020-07-02,${cells}`))).toEqual([
      `2020-07-02 ${expectedSpan}`,
    ]);
  });

  test.each([
    ['01:30,02:30,1:00', HOUR_MS],
    ['01:30,02:30,2:00', 2 * HOUR_MS],
    ['02:45,02:15,0:30', 30 * MINUTE_MS],
  ])('when the clocks go back, the duration in %s selects the hour', async (cells, durationMs) => {
    setTimeZone('Europe/Berlin');
    const { drafts } = await convertTimedRows(`2026-10-25,${cells}`);
    expect(drafts.map(getEntryDurationMs)).toEqual([durationMs]);
  });

  test('a start in the hour that the clocks skip does not make the row overnight', async () => {
    setTimeZone('Europe/Berlin');

    expect((await convertTimedRows('2025-03-30,02:30,03:00,')).rejectedRows).toEqual([
      { line: 2, reason: 'The end must be after the start' },
    ]);
  });

  test('9:00 to 5:00 with 8 hours is rejected, not read as 20 hours', async () => {
    expect((await convertTimedRows('2025-04-29,9:00,5:00,8')).rejectedRows).toEqual([
      { line: 2, reason: 'The times don’t match the duration. Add AM or PM' },
    ]);
  });

  test('an overnight row can end in the repeated hour', async () => {
    setTimeZone('Europe/Berlin');
    const { drafts } = await convertTimedRows('2026-10-24,23:30,02:30,4:00');
    expect(drafts.map(getEntryDurationMs)).toEqual([4 * HOUR_MS]);
  });
});

describe('rows with only a duration', () => {
  test('they run end to end from 09:00', async () => {
    expect(formatSpans(await convertHourRows('2024-05-14,"1,5"', '2024-05-14,2'))).toEqual([
      '2024-05-14 09:00:00 – 2024-05-14 10:30:00',
      '2024-05-14 10:30:00 – 2024-05-14 12:30:00',
    ]);
  });

  test('they start earlier to end by midnight', async () => {
    expect(formatSpans(await convertHourRows('2024-05-14,10', '2024-05-14,8'))).toEqual([
      '2024-05-14 06:00:00 – 2024-05-14 16:00:00',
      '2024-05-14 16:00:00 – 2024-05-15 00:00:00',
    ]);
  });

  test('a rejected row takes no time from its date', async () => {
    expect(formatSpans(await convertHourRows('2024-05-14,25', '2024-05-14,1'))).toEqual([
      '2024-05-14 09:00:00 – 2024-05-14 10:00:00',
    ]);
  });

  test('a row that no longer fits in its date is rejected', async () => {
    expect((await convertHourRows('2024-05-14,20', '2024-05-14,5')).rejectedRows).toEqual([
      { line: 3, reason: 'The rows for this date add up to more than a day' },
    ]);
  });

  test('the midnight that a spreadsheet appends to dates is not a start time', async () => {
    expect(formatSpans(await convertHourRows('2024-05-14 00:00:00,1'))).toEqual([
      '2024-05-14 09:00:00 – 2024-05-14 10:00:00',
    ]);
  });
});

describe('decisions', () => {
  test.each([
    ['29/04/2025', '2025-04-03'],
    ['04/29/2025', '2025-03-04'],
  ])('a later row with %s decides the order of 03/04/2025', async (laterDate, expectedDate) => {
    const [span] = formatSpans(await convertHourRows('03/04/2025,1', `${laterDate},1`));
    expect(span).toContain(expectedDate);
  });

  test.each([
    ['dateOrder', 'Date,Hours\n03/04/2025,1\n13/15/2024,1', '“03/04/2025” on line 2'],
    ['dateOrder', 'Date,Hours\n29/04/2025,1\n04/30/2025,1', '“04/30/2025” on line 3'],
    ['dateOrder', 'Date,Hours\n24-03-04,1', '“24-03-04” on line 2'],
    ['durationUnit', 'Date,Duration\n2025-04-29,15\n2025-04-30,90', '“15” on line 2'],
    ['mapping', 'When,Project,Hours\n2025-04-29,Inkwell,1', 'No date column'],
    ['mapping', 'Date,Project,Effort\n2025-04-29,Inkwell,1', 'No end time or duration column'],
  ])('the user is asked for the %s of %j', async (kind, text, cause) => {
    expect(await convertText(text)).toMatchObject({
      question: { kind, message: expect.stringContaining(cause) },
    });
  });

  test('a date that is the same in both orders needs no decision', async () => {
    expect((await convertHourRows('03/03/2025,1')).drafts).toHaveLength(1);
  });

  test('small durations without a unit are hours', async () => {
    const { drafts } = await convertText('Date,Duration\n2025-04-29,2');
    expect(drafts.map(getEntryDurationMs)).toEqual([2 * HOUR_MS]);
  });

  test('the chosen date order and duration unit are applied', async () => {
    const options = { dateOrder: 'monthFirst', durationUnit: 'minutes' } as const;
    expect(formatSpans(await convertText('Date,Duration\n03/04/2025,90', options))).toEqual([
      '2025-03-04 09:00:00 – 2025-03-04 10:30:00',
    ]);
  });

  test('a date that contradicts the chosen order is rejected', async () => {
    const { rejectedRows } = await convertText('Date,Hours\n04/30/2025,1', {
      dateOrder: 'dayFirst',
    });
    expect(rejectedRows).toEqual([
      { line: 2, reason: '“04/30/2025” is not a valid date with the day first' },
    ]);
  });
});

describe('rejected rows', () => {
  const HEADER = 'Date,Start,End date,End,Hours,Note';

  test.each([
    ['2024-03-04,10:00,,10:00,,', 'The duration is zero'],
    ['2024-03-04,,,,0,', 'The duration is zero'],
    ['2024-03-04,10:00,2024-03-05,10:01,,', 'An entry can last at most 24 hours'],
    ['2024-03-04,10:00,2024-03-04,09:00,,', 'The end must be after the start'],
    ['13/15/2024,,,,1,', '“13/15/2024” is not a valid date'],
    [',,,,1,', 'There is no date'],
    ['2024-03-04,9.50,,11:00,,', '“9.50” is not a time such as 14:30 or 2:30 PM'],
    ['2024-03-04,9:00-11:00,,,2,', '“9:00-11:00” is not a time such as 14:30 or 2:30 PM'],
    ['2024-03-04,10:00,,,,', 'There is no end time and no duration'],
    ['2024-03-04,,,,n/a,', '“n/a” is not a duration such as 1:30 or 1.5'],
    ['2024-03-04,,,,1,5,Search', 'There are more values than columns. Check for missing quotes'],
  ])('%s is rejected: %s', async (row, reason) => {
    expect(await convertText(`${HEADER}\n${row}`)).toMatchObject({
      drafts: [],
      rejectedRows: [{ line: 2, reason }],
    });
  });

  test('seconds with a separator that may group thousands are rejected', async () => {
    const { rejectedRows } = await convertText('Date;Seconds\n2024-03-04;5,400');
    expect(rejectedRows).toEqual([
      { line: 2, reason: expect.stringContaining('thousands separator') },
    ]);
  });

  test('a note over the limit is rejected, not cut', async () => {
    const { rejectedRows } = await convertText(`${HEADER}\n2024-03-04,,,,1,${'x'.repeat(2001)}`);
    expect(rejectedRows).toEqual([{ line: 2, reason: 'The note is longer than 2000 characters' }]);
  });

  test('every row becomes either a valid entry or a rejection', async () => {
    const cellArbitrary = fc.oneof(
      {
        weight: 4,
        arbitrary: fc.constantFrom('', '2024-03-04', '2099-12-31', '23:00', '9:00', '2', '1e99'),
      },
      { weight: 1, arbitrary: fc.stringMatching(/^[\w:. /+-]{0,12}$/) },
    );
    const rowArbitrary = fc.array(cellArbitrary, { minLength: 5, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
        const text = [HEADER, ...rows.map((cells) => [...cells, 'Search'].join(','))].join('\n');
        const { drafts, rejectedRows } = await convertText(text, { dateOrder: 'dayFirst' });
        expect(drafts.length + rejectedRows.length).toBe(rows.length);
        expect(drafts.filter(findSpanError)).toEqual([]);
      }),
    );
  });
});
