import { convertText, formatSpans, readCsvFixture } from '@/test/csvImport';

async function convertFixture(name: string) {
  const conversion = await convertText(readCsvFixture(name));
  const spans = formatSpans(conversion);
  return {
    entries: conversion.drafts.map((draft, index) => [
      draft.projectName,
      draft.activityName,
      draft.note,
      spans[index],
    ]),
    rejectedRows: conversion.rejectedRows,
  };
}

test('convertTable reads a classic Toggl export', async () => {
  expect(await convertFixture('toggl-classic.csv')).toEqual({
    entries: [
      ['Inkwell', 'Coding', 'Fix search, again', '2024-03-04 10:23:00 – 2024-03-04 11:53:00'],
      ['Inkwell', 'Design', 'Café mock-ups', '2024-03-25 23:30:00 – 2024-03-26 00:15:00'],
      ['No project', 'General', 'Inbox', '2024-03-26 09:00:00 – 2024-03-26 09:20:00'],
    ],
    rejectedRows: [{ line: 5, reason: 'The duration is zero' }],
  });
});

test('convertTable reads a newer Toggl export', async () => {
  expect(await convertFixture('toggl-newer.csv')).toEqual({
    entries: [
      ['Trailmark', 'Coding', 'Offline tiles', '2025-04-28 19:21:21 – 2025-04-28 19:39:46'],
      ['No project', 'General', '', '2025-04-29 08:00:00 – 2025-04-29 08:00:45'],
      ['Inkwell', 'Marketing', 'Launch post', '2025-04-29 10:00:00 – 2025-04-29 10:47:06'],
    ],
    rejectedRows: [{ line: 5, reason: 'There is no stop time. The timer was still running' }],
  });
});

test('convertTable reads a Clockify export', async () => {
  expect(await convertFixture('clockify.csv')).toEqual({
    entries: [
      ['Pingbird', 'Coding', 'Status page', '2025-04-03 10:23:00 – 2025-04-03 12:08:00'],
      ['Pingbird', 'Support', 'Night alert', '2025-04-29 23:30:00 – 2025-04-30 00:05:30'],
    ],
    rejectedRows: [{ line: 3, reason: 'A break is not work' }],
  });
});

test('convertTable reads a Harvest export', async () => {
  expect(await convertFixture('harvest.csv')).toEqual({
    entries: [
      ['Icon Kit', 'Design', 'Weather set', '2024-05-14 09:00:00 – 2024-05-14 10:30:00'],
      ['Inkwell', 'Writing', 'Help pages', '2024-05-15 09:00:00 – 2024-05-15 09:15:00'],
      ['Icon Kit', 'Marketing', '', '2024-05-14 10:30:00 – 2024-05-14 12:30:00'],
    ],
    rejectedRows: [],
  });
});

test('convertTable reads a Kimai export', async () => {
  expect(await convertFixture('kimai.csv')).toEqual({
    entries: [
      ['Trailmark', 'Coding', 'Route sync, part 1', '2020-07-02 22:00:00 – 2020-07-03 00:45:00'],
      ['Trailmark', 'Support', '', '2020-07-23 09:15:00 – 2020-07-23 10:00:00'],
    ],
    rejectedRows: [],
  });
});

test('convertTable reads a spreadsheet with a title, blank rows and a total', async () => {
  expect(await convertFixture('spreadsheet.csv')).toEqual({
    entries: [
      ['Inkwell', 'General', 'Tables\nand lists', '2025-04-03 09:00:00 – 2025-04-03 10:30:00'],
      ['inkwell', 'General', 'Search', '2025-04-29 09:00:00 – 2025-04-29 11:00:00'],
    ],
    rejectedRows: [{ line: 9, reason: '“13/15/2024” is not a valid date' }],
  });
});
