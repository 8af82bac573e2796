import type { FileTransfer, OutgoingFile, PickedFile } from '@/types/fileTransfer';

export class FakeFileTransfer implements FileTransfer {
  readonly sharedFiles: OutgoingFile[] = [];
  /** The file that the picker returns. Null is a cancelled picker. */
  pickerResult: PickedFile | null = null;
  temporaryFileCount = 0;

  async shareFile(file: OutgoingFile): Promise<void> {
    this.sharedFiles.push(file);
    this.temporaryFileCount += 1;
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.pickerResult;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFileCount = 0;
  }
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
