import type { FileTransfer, PickedFile } from '@/types/fileTransfer';

function convertToPickedFile(file: File | undefined): PickedFile | null {
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

const objectUrls: string[] = [];

/** Shares by download and picks with a file input. */
export const browserFileTransfer: FileTransfer = {
  async shareFile({ name, content }) {
    const link = document.createElement('a');
    link.download = name;
    link.href = URL.createObjectURL(new Blob([content]));
    objectUrls.push(link.href);
    link.click();
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('change', () => resolve(convertToPickedFile(input.files?.[0])));
      input.addEventListener('cancel', () => resolve(null));
      input.click();
    }),
  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
