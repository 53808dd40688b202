import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from './DocumentService';

const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{N}.-]+/gu;

function getCacheFile(fileName: string): File {
  return new File(Paths.cache, fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-'));
}

export const nativeDocuments: DocumentService = {
  async shareFile({ uri, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    await new File(uri).copy(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },
  async shareText({ text, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    await nativeDocuments.shareFile({ uri, fileName, mimeType: 'application/pdf' });
  },
};
