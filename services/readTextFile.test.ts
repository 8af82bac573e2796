import { createPickedFile } from '@/test/fakes/FakeFileTransfer';

import { readTextFile } from './readTextFile';

test('readTextFile removes a byte order mark', async () => {
  expect(await readTextFile(createPickedFile('a.csv', '\uFEFFÉcriture 🚀'), 1)).toBe('Écriture 🚀');
});

test('readTextFile accepts a file of exactly the size limit', async () => {
  const file = createPickedFile('a.csv', 'a'.repeat(1_000_000));

  expect(await readTextFile(file, 1)).toHaveLength(1_000_000);
});

test('readTextFile refuses an oversized file without reading it', async () => {
  const file = { name: 'a.csv', sizeBytes: 1_000_001, readBytes: jest.fn() };

  await expect(readTextFile(file, 1)).rejects.toThrow('This file is too large. The limit is 1 MB.');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test.each([
  ['Windows-1252', Buffer.from('Café', 'latin1')],
  ['UTF-16', Buffer.from('\uFEFFCafé', 'utf16le')],
])('readTextFile refuses %s and says how to save as UTF-8', async (_encoding, bytes) => {
  await expect(readTextFile(createPickedFile('a.csv', bytes), 1)).rejects.toThrow(
    'Save it as UTF-8',
  );
});
