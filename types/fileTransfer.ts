export type FileFormat = 'json' | 'csv' | 'markdown';

export interface OutgoingFile {
  name: string;
  format: FileFormat;
  content: string;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileTransfer {
  /** Writes `file` to a temporary directory and opens the share sheet. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Opens the document picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the temporary copies made by `shareFile` and `pickFile`. */
  deleteTemporaryFiles(): Promise<void>;
}
