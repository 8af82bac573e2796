import { BATCH_ROW_COUNT } from '@/constants/limits';
import { importText, previewText } from '@/test/csvImport';
import { createTestContext } from '@/test/testContext';

const HEADER = 'Date,Project,Task,Hours,Note,Start';
const SEARCH_ROW = '2024-05-14,Inkwell,Coding,1,Search';
const TILES_ROW = '2024-05-14,Trailmark,Coding,2,Tiles';

/** Imports `importedRows`, then returns those of `rows` that are not duplicates. */
async function listNewRows(importedRows: string[], rows: string[]) {
  const context = await createTestContext();
  await importText(context, [HEADER, ...importedRows].join('\n'));
  const lines = [HEADER, ...rows];
  const { entries } = await previewText(context, lines.join('\n'));
  return entries.map(({ draft }) => lines[draft.line - 1]);
}

describe('a row with times', () => {
  const TIMED_ROW = `${SEARCH_ROW},09:00`;

  test('it is a duplicate whatever its note and the case of its names', async () => {
    expect(await listNewRows([TIMED_ROW], ['2024-05-14,INKWELL,coding,1,,09:00'])).toEqual([]);
  });

  test.each([
    ['project', '2024-05-14,Trailmark,Coding,1,Search,09:00'],
    ['activity', '2024-05-14,Inkwell,Design,1,Search,09:00'],
    ['start', '2024-05-14,Inkwell,Coding,0:59:59,Search,09:00:01'],
    ['end', '2024-05-14,Inkwell,Coding,1:00:01,Search,09:00'],
    ['time of day', `${SEARCH_ROW},14:00`],
  ])('it is new with another %s', async (_, row) => {
    expect(await listNewRows([TIMED_ROW], [row])).toEqual([row]);
  });
});

describe('rows with only a duration', () => {
  test.each([
    ['they are sorted', [TILES_ROW, SEARCH_ROW]],
    ['an earlier one is removed', [TILES_ROW]],
    ['a note is edited', [`${SEARCH_ROW} index`, TILES_ROW]],
  ])('they stay duplicates after %s', async (_, rows) => {
    expect(await listNewRows([SEARCH_ROW, TILES_ROW], rows)).toEqual([]);
  });

  test.each([
    ['date', '2024-05-15,Inkwell,Coding,1,Search'],
    ['project', '2024-05-14,Pingbird,Coding,1,Search'],
    ['activity', '2024-05-14,Inkwell,Design,1,Search'],
    ['duration', '2024-05-14,Inkwell,Coding,3,Search'],
    ['note', '2024-05-14,Inkwell,Coding,1,Tables'],
  ])('only an inserted row with another %s is new', async (_, row) => {
    expect(await listNewRows([SEARCH_ROW, TILES_ROW], [row, SEARCH_ROW, TILES_ROW])).toEqual([row]);
  });

  test('a stored entry is the duplicate of one row only, also across batches', async () => {
    const rows = Array(BATCH_ROW_COUNT + 1).fill('2024-05-14,Inkwell,Coding,0:01');

    expect(await listNewRows(rows.slice(1), rows)).toHaveLength(1);
  });

  test('they stay duplicates beside an equal row with times', async () => {
    const rows = [SEARCH_ROW, `${SEARCH_ROW},07:00`, `${SEARCH_ROW},14:00`];

    expect(await listNewRows(rows, rows)).toEqual([]);
  });
});
