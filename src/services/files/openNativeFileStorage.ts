import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from './FileStorage';
import { getExportDirectory } from './getExportDirectory';

export function openNativeFileStorage(userId: string): FileStorage {
  const directory = new Directory(Paths.document, 'users', userId);
  directory.create({ intermediates: true, idempotent: true });

  return {
    async importFile(sourceUri, fileName) {
      await new File(sourceUri).copy(new File(directory, fileName), { overwrite: true });
    },
    async writeBytes(fileName, bytes) {
      new File(directory, fileName).write(bytes);
    },
    readBytes: (fileName) => new File(directory, fileName).bytes(),
    readBase64: (fileName) => new File(directory, fileName).base64(),
    async findUri(fileName) {
      const file = new File(directory, fileName);
      return file.exists ? file.uri : null;
    },
    async deleteFile(fileName) {
      const file = new File(directory, fileName);
      if (file.exists) file.delete();
    },
    async deleteAllFiles() {
      for (const target of [directory, getExportDirectory()]) {
        if (target.exists) target.delete();
      }
    },
  };
}
