import { buildProject, buildRelease } from '@/test/builders';

import { createChangelogFile } from './changelogFile';

const project = buildProject();

function formatWhatShipped(whatShipped: string): string {
  const { content } = createChangelogFile('Inkwell', [buildRelease(project, { whatShipped })]);
  return content.replace('# Inkwell changelog\n\n## 1.0 – 2027-01-21\n\n', '').trimEnd();
}

test('createChangelogFile writes one section per release', () => {
  const releases = [
    buildRelease(project, { version: '2.4', whatShipped: 'Tables.', why: 'Most requested.' }),
    buildRelease(project, { version: '', shippedOn: '2026-12-14', whatShipped: 'Yearly plan.' }),
  ];

  expect(createChangelogFile('Inkwell', releases).content.split('\n\n')).toEqual([
    '# Inkwell changelog',
    '## 2.4 – 2027-01-21',
    'Tables.',
    '**Why it mattered:** Most requested.',
    '## 2026-12-14',
    'Yearly plan.\n',
  ]);
});

test.each([
  ['# Big news', '\\# Big news'],
  ['*bold* _and_ `code`', '\\*bold\\* \\_and\\_ \\`code\\`'],
  ['![logo](logo.png)', '!\\[logo\\](logo.png)'],
  ['<b>Hi</b> &amp;', '\\<b\\>Hi\\</b\\> \\&amp;'],
  ['C:\\*', 'C:\\\\\\*'],
  ['- item', '\\- item'],
  ['===', '\\==='],
  ['1. item', '1\\. item'],
  ['1.5 times faster, well-tested', '1.5 times faster, well-tested'],
])('createChangelogFile writes the text %j as %j', (text, expectedMarkdown) => {
  expect(formatWhatShipped(text)).toBe(expectedMarkdown);
});

test('createChangelogFile keeps line breaks and paragraphs', () => {
  expect(formatWhatShipped('One\r\nTwo\n \n\nThree')).toBe('One  \nTwo\n\nThree');
});

test('createChangelogFile removes indentation that would start a code block', () => {
  expect(formatWhatShipped('One\n\n    Two')).toBe('One\n\nTwo');
});

test('createChangelogFile escapes the project name, the version and the reason', () => {
  const release = buildRelease(project, { version: '2\n*beta*', why: '<3' });

  expect(createChangelogFile('C# [kit]', [release]).content.split('\n\n')).toEqual([
    '# C\\# \\[kit\\] changelog',
    '## 2 \\*beta\\* – 2027-01-21',
    'First release',
    '**Why it mattered:** \\<3\n',
  ]);
});

test.each([
  ['Icon Kit', 'icon-kit-changelog.md'],
  ['../Écran: 2/3', 'écran-2-3-changelog.md'],
  ['🚀', 'changelog.md'],
])('createChangelogFile names the file of %j %j', (projectName, expectedName) => {
  expect(createChangelogFile(projectName, []).name).toBe(expectedName);
});
