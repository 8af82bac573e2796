import type { FileTransfer, OutgoingFile, PickedFile } from '@/types/fileTransfer';

export class FakeFileTransfer implements FileTransfer {
  readonly sharedFiles: OutgoingFile[] = [];
  /** The file that the picker returns. Null is a cancelled picker. */
  pickerResult: PickedFile | null = null;
  temporaryFileCount = 0;
  /** When true, every method throws. */
  shouldFail = false;

  async shareFile(file: OutgoingFile): Promise<void> {
    this.assertAvailable();
    this.sharedFiles.push(file);
    this.temporaryFileCount += 1;
  }

  async pickFile(): Promise<PickedFile | null> {
    this.assertAvailable();
    return this.pickerResult;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.assertAvailable();
    this.temporaryFileCount = 0;
  }

  private assertAvailable(): void {
    if (this.shouldFail) throw new Error('Injected failure: FileTransfer');
  }
}

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}
