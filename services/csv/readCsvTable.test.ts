import { BATCH_LINE_COUNT } from '@/domain/csv/csvRows';
import { readCsvFixture, readTable } from '@/test/csvImport';

import { readCsvTable } from './readCsvTable';

const HEADER = 'Date,Note,Hours';
const ROW = '2024-03-04,Search,2';

describe('layout', () => {
  test.each([
    ['commas', 'Date,Note,Hours\n2024-03-04,"a, b","1,5"'],
    ['semicolons', 'Date;Note;Hours\n2024-03-04;a, b;1,5'],
    ['tabs', 'Date\tNote\tHours\n2024-03-04\ta, b\t1,5'],
    ['pipes', 'Date|Note|Hours\n2024-03-04|a, b|1,5'],
    ['spaces after delimiters', 'Date, Note, Hours\n2024-03-04, "a, b", "1,5"'],
    ['a byte order mark', '\uFEFF"Date","Note","Hours"\r\n"2024-03-04","a, b","1,5"\r\n'],
    ['carriage returns', 'Date;Note;Hours\r2024-03-04;a, b;1,5\r'],
    ['a separator declaration', 'sep=;\nDate;Note;Hours\n2024-03-04;a, b;1,5'],
    ['a title with commas', 'Hours, March, 2024\n\nDate;Note;Hours\n2024-03-04;a, b;1,5'],
    ['a title with quotes', '"Inkwell" hours\nDate;Note;Hours\n2024-03-04;a, b;1,5'],
    ['blank rows', '\nDate;Note;Hours\n;;\n   \n2024-03-04;a, b;1,5\n;;\n\n'],
  ])('a file with %s gives the same table', async (_, text) => {
    expect(await readTable(text)).toMatchObject({
      headers: ['Date', 'Note', 'Hours'],
      rows: [{ cells: ['2024-03-04', 'a, b', '1,5'] }],
    });
  });

  test('titles and totals are listed as skipped', async () => {
    expect((await readTable(readCsvFixture('spreadsheet.csv'))).skippedRows).toEqual([
      { line: 1, reason: 'Text above the column names' },
      { line: 2, reason: 'Text above the column names' },
      { line: 10, reason: 'A totals row' },
    ]);
  });

  test('the repeated header of concatenated files is skipped', async () => {
    const table = await readTable([HEADER, ROW, `\uFEFF${HEADER}`, ROW].join('\n'));
    expect(table.skippedRows).toEqual([{ line: 3, reason: 'The column names again' }]);
  });

  test('a dated row whose note is "Total" is data', async () => {
    expect((await readTable(`${HEADER}\n2024-03-04,Total,2`)).rows).toHaveLength(1);
  });

  test('a data row above the header is kept', async () => {
    expect((await readTable([ROW, HEADER, ROW].join('\n'))).rows).toHaveLength(2);
  });

  test('a header with unknown names is still the header', async () => {
    expect((await readTable('Työtunnit\nPäivä;Tunnit\n2024-03-04;1,5')).headers).toEqual([
      'Päivä',
      'Tunnit',
    ]);
  });

  test('the first row of a file without a header is data', async () => {
    expect(await readTable(`${ROW}\n${ROW}`)).toMatchObject({
      headers: ['', '', ''],
      rows: [{ line: 1 }, { line: 2 }],
    });
  });
});

describe('line numbers', () => {
  test('they count blank lines and line breaks inside cells', async () => {
    const { rows } = await readTable(readCsvFixture('spreadsheet.csv'));
    expect(rows.map((row) => row.line)).toEqual([5, 8, 9]);
  });

  test('a cell that spans a batch boundary stays one cell', async () => {
    const earlierRows = Array(BATCH_LINE_COUNT - 2).fill(ROW);
    const { rows } = await readTable(
      [HEADER, ...earlierRows, '2024-03-05,"a\n\nb",1', ROW].join('\n'),
    );
    expect(rows.slice(-2)).toEqual([
      { line: BATCH_LINE_COUNT, cells: ['2024-03-05', 'a\n\nb', '1'] },
      { line: BATCH_LINE_COUNT + 3, cells: ROW.split(',') },
    ]);
  });

  test.each(['"open', '"closed" early'])('the cell %s affects only its own line', async (cell) => {
    const table = await readTable(
      [HEADER, `2024-03-04,${cell},1`, ROW, '2024-03-05,"a, b",1'].join('\n'),
    );
    expect(table).toMatchObject({
      malformedRows: [{ line: 2, reason: 'There is an unmatched quotation mark' }],
      rows: [{ line: 3 }, { line: 4 }],
    });
  });
});

describe('refusal', () => {
  test.each([
    ['an empty file', ' \n', 'This file is empty.'],
    ['a header without rows', `${HEADER}\n`, 'no rows below its column names'],
    ['plain text', 'Some hours\nSome more', 'no columns'],
    ['Latin-1', Buffer.from(`${HEADER}\n2024-03-04,Café,1`, 'latin1'), 'Save it as UTF-8'],
    ['UTF-16', Buffer.from(`\uFEFF${HEADER}\n${ROW}`, 'utf16le'), 'Save it as UTF-8'],
    ['many unmatched quotes', HEADER + '\n2024-03-04,"a" b,1'.repeat(101), 'such as line 102'],
  ])('%s is refused with the cause', async (_, content, cause) => {
    await expect(readTable(content)).rejects.toThrow(cause);
  });

  test('a file over 50 MB is refused before it is read', async () => {
    const file = { name: 'time.csv', sizeBytes: 50_000_001, readBytes: jest.fn() };
    await expect(readCsvTable(file)).rejects.toThrow('50 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
