import * as fc from 'fast-check';

import { BATCH_ROW_COUNT, MAX_ENTRY_SPAN_MS } from '@/constants/limits';
import { HOUR_MS } from '@/constants/time';
import { buildActivity, buildProject, buildTimeEntry, buildTransaction } from '@/test/builders';
import { parseLocalTime, setTimeZone } from '@/test/clock';
import { FULL_RANGE, importText, listStoredEntries, previewText } from '@/test/csvImport';
import { createTestContext, type TestContext } from '@/test/testContext';

import { startTimer } from '../timer';
import { exportCsv } from './exportCsv';

const project = buildProject();
const activity = buildActivity();

function createContextWithEntries(...entries: Parameters<typeof buildTimeEntry>[2][]) {
  const timeEntries = entries.map((overrides) => buildTimeEntry(project, activity, overrides));
  return createTestContext({
    records: { projects: [project], activities: [activity], timeEntries },
  });
}

async function exportText(
  context: TestContext,
  request: Partial<Parameters<typeof exportCsv>[1]> = {},
) {
  await exportCsv(context, { kind: 'time', range: FULL_RANGE, decimalSeparator: '.', ...request });
  return context.fileTransfer.sharedFiles.at(-1).content;
}

function listNotes(text: string) {
  return text
    .split('\r\n')
    .slice(1, -1)
    .map((line) => line.split(',')[3]);
}

describe('time export', () => {
  const pausedEntry = {
    startMs: Date.parse('2027-01-21T02:00:00.123Z'),
    endMs: Date.parse('2027-01-21T02:30:00.623Z'),
    pausedMs: 300_500,
    source: 'deepwork',
    note: 'Tables, "done"',
  } as const;

  test('it has a byte order mark, CRLF line ends and instants with milliseconds and offset', async () => {
    setTimeZone('America/St_Johns');
    expect(await exportText(await createContextWithEntries(pausedEntry))).toBe(
      '\uFEFFDate,Project,Activity,Note,Start,End,Paused (seconds),Hours,Hourly rate,Cost,Currency,Source\r\n' +
        '2027-01-20,Inkwell,Coding,"Tables, ""done""",2027-01-20T22:30:00.123-03:30,2027-01-20T23:00:00.623-03:30,300.5,0.4167,50,20.83,USD,Deep Work\r\n',
    );
  });

  test('a device with a decimal comma gets semicolons', async () => {
    const text = await exportText(await createContextWithEntries(pausedEntry), {
      decimalSeparator: ',',
    });
    expect(text).toContain(';300,5;0,4167;50;20,83;USD;');
  });

  test.each(['=1+1', '+1', '-1', '@home', '=a\nb', "'=1+1"])(
    'the note %j is guarded',
    async (note) => {
      expect(await exportText(await createContextWithEntries({ note }))).toContain(`,"'${note}",`);
    },
  );

  test('it has the entries that start on the local days of the range, oldest first', async () => {
    setTimeZone('America/Los_Angeles');
    const starts = ['2026-06-15T00:00', '2026-06-14T23:30', '2026-06-08T00:00', '2026-06-07T23:30'];
    const context = await createContextWithEntries(
      ...starts.map((note) => ({ startMs: parseLocalTime(note), note })),
    );
    const text = await exportText(context, {
      range: { startDate: '2026-06-08', endDate: '2026-06-14' },
    });
    expect(listNotes(text)).toEqual(['2026-06-08T00:00', '2026-06-14T23:30']);
  });

  test('it keeps the order across batches', async () => {
    const notes = Array.from({ length: BATCH_ROW_COUNT + 2 }, (_, index) => String(index));
    const entries = notes.map((note, index) => ({ note, startMs: index * HOUR_MS }));
    expect(
      listNotes(await exportText(await createContextWithEntries(...entries.reverse()))),
    ).toEqual(notes);
  });

  test('it omits a running timer', async () => {
    const context = await createContextWithEntries();
    await startTimer(context, { projectId: project.id, activityId: activity.id, note: 'Running' });
    expect(listNotes(await exportText(context))).toEqual([]);
  });
});

test('the money export has one row per allocation in the range', async () => {
  const projects = [buildProject({ name: '@home' }), project];
  const expense = buildTransaction(projects, {
    date: '2026-06-14',
    amountMinor: 999,
    category: 'Hosting',
  });
  const income = buildTransaction([project], { date: '2026-06-08', type: 'income', note: 'Sales' });
  const transactions = [expense, income, buildTransaction([project], { date: '2026-06-15' })];
  const context = await createTestContext({ records: { projects, transactions } });

  const text = await exportText(context, {
    kind: 'money',
    range: { startDate: '2026-06-08', endDate: '2026-06-14' },
  });

  expect(text.split('\r\n')).toEqual([
    '\uFEFFDate,Type,Project,Category,Note,Amount,Currency,Share (%),Transaction total,Transaction ID',
    `2026-06-08,Income,Inkwell,,Sales,100,USD,100,100,${income.id}`,
    `2026-06-14,Expense,"'@home",Hosting,,5,USD,50,9.99,${expense.id}`,
    `2026-06-14,Expense,Inkwell,Hosting,,4.99,USD,50,9.99,${expense.id}`,
    '',
  ]);
});

describe('importing the time export', () => {
  const textArbitrary = fc
    .array(fc.constantFrom(...'\'=+-@",; \t\n|é🚀a', 'Total', '2024-03-04'), { maxLength: 4 })
    .map((parts) => parts.join('').trim());
  const nameArbitrary = textArbitrary.filter((name) => name !== '');
  const entryArbitrary = fc
    .record({
      startMs: fc.integer({ min: Date.UTC(1971, 0), max: Date.UTC(2099, 0) }),
      spanMs: fc.integer({ min: 1, max: MAX_ENTRY_SPAN_MS }),
      pausedMs: fc.nat(),
      note: textArbitrary,
    })
    .map(({ spanMs, ...entry }) => ({
      ...entry,
      endMs: entry.startMs + spanMs,
      pausedMs: entry.pausedMs % spanMs,
    }));
  const scenarioArbitrary = fc.record({
    timeZone: fc.constantFrom('UTC', 'Europe/Berlin', 'America/St_Johns', 'Asia/Kathmandu'),
    decimalSeparator: fc.constantFrom('.', ','),
    name: nameArbitrary,
    entries: fc.array(entryArbitrary, { minLength: 1 }),
  });

  /** The two projects share a name, which the app allows. */
  async function exportScenario({ timeZone, decimalSeparator, name, entries }) {
    setTimeZone(timeZone);
    const projects = [buildProject({ name }), buildProject({ name })];
    const activities = [buildActivity({ name })];
    const timeEntries = entries.map((entry, index) =>
      buildTimeEntry(projects[index % 2], activities[0], entry),
    );
    const context = await createTestContext({ records: { projects, activities, timeEntries } });
    return { context, text: await exportText(context, { decimalSeparator }) };
  }

  test('into the same data, every row is a duplicate', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { context, text } = await exportScenario(scenario);
        expect((await previewText(context, text)).duplicates).toHaveLength(scenario.entries.length);
      }),
    );
  });

  test('into an empty app in another time zone, it gives the same entries', async () => {
    await fc.assert(
      fc.asyncProperty(scenarioArbitrary, async (scenario) => {
        const { context, text } = await exportScenario(scenario);
        setTimeZone('Pacific/Auckland');
        const emptyContext = await createTestContext({
          settings: { defaultHourlyRateMinor: 5000 },
        });
        await importText(emptyContext, text);
        expect(await listStoredEntries(emptyContext)).toEqual(await listStoredEntries(context));
      }),
    );
  });
});
