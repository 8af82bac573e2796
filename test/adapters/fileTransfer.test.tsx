import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileTransfer } from '@/adapters/fileTransfer';
import type { OutgoingFile } from '@/types/fileTransfer';

import { describeOnPlatform } from './describeOnPlatform';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** Shares a file and returns the file that the share sheet received. */
async function shareFile(overrides: Partial<OutgoingFile> = {}) {
  await fileTransfer.shareFile({ name: 'time.csv', format: 'csv', content: 'a,b', ...overrides });
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

/** Makes the picker return a cached copy without a size, as some Android providers do. */
async function mockPickedDocument(content: string) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'generated-name.csv');
  copy.create({ intermediates: true });
  await copy.write(content);
  const assets = [{ uri: copy.uri, name: 'report.csv', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  return copy;
}

afterEach(() => fileTransfer.deleteTemporaryFiles());

test('shareFile passes a file with the name and content to the share sheet', async () => {
  const file = await shareFile({ name: 'time.csv', content: 'Écriture,1' });
  expect(file.name).toBe('time.csv');
  expect(await file.text()).toBe('Écriture,1');
});

test('shareFile replaces an earlier export with the same name', async () => {
  await shareFile({ content: 'the earlier, longer content' });
  const file = await shareFile({ content: 'new' });
  expect(await file.text()).toBe('new');
});

test('shareFile replaces reserved characters in the name', async () => {
  const file = await shareFile({ name: 'C#/UI[2].md', format: 'markdown' });
  expect(file.name).toBe('C--UI-2-.md');
});

test('pickFile reports the original name and the size of the copy', async () => {
  await mockPickedDocument('12345');
  expect(await fileTransfer.pickFile()).toMatchObject({ name: 'report.csv', sizeBytes: 5 });
});

test('readBytes returns the content of the picked file', async () => {
  await mockPickedDocument('ab');
  const pickedFile = await fileTransfer.pickFile();
  expect([...(await pickedFile.readBytes())]).toEqual([97, 98]);
});

test('pickFile resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await fileTransfer.pickFile()).toBeNull();
});

test('deleteTemporaryFiles deletes shared and picked copies', async () => {
  const files = [await shareFile(), await mockPickedDocument('content')];
  await fileTransfer.deleteTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('deleteTemporaryFiles resolves when there are no copies', async () => {
  await expect(fileTransfer.deleteTemporaryFiles()).resolves.toBeUndefined();
});

describeOnPlatform('android', () => {
  test('shareFile declares the MIME type', async () => {
    await shareFile();
    expect(jest.mocked(shareAsync).mock.lastCall[1]).toEqual({ mimeType: 'text/csv' });
  });
});

describeOnPlatform('ios', () => {
  test('shareFile declares no type, so the extension is unchanged', async () => {
    await shareFile();
    expect(jest.mocked(shareAsync).mock.lastCall[1]).toEqual({});
  });
});
