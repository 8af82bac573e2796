import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileFormat, FileTransfer } from '@/types/fileTransfer';

const EXPORT_DIRECTORY_NAME = 'exports';
/** The cache subdirectory into which expo-document-picker copies a picked file. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** Characters that a file system rejects or that have a meaning in a file URI. */
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%[\]{}^`]/g;

const MIME_TYPES: Record<FileFormat, string> = {
  json: 'application/json',
  csv: 'text/csv',
  markdown: 'text/markdown',
};

export const fileTransfer: FileTransfer = {
  async shareFile({ name, format, content }) {
    const fileName = name.replace(RESERVED_CHARACTERS, '-');
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(content);
    // iOS takes the type from the extension, and can append a second one for a declared type.
    // expo-sharing anchors the iPad popover itself. The file is kept because an Android app can
    // read it after the share sheet has closed.
    await shareAsync(file.uri, Platform.OS === 'android' ? { mimeType: MIME_TYPES[format] } : {});
  },

  async pickFile() {
    // No type filter: providers label CSV and JSON inconsistently, and the content is validated.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    // An Android provider can omit `asset.size`, so the size is that of the copy.
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  async deleteTemporaryFiles() {
    for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
