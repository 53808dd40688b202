import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { type DocumentService, PAGE_MARGIN_PT } from './DocumentService';
import { getExportDirectory } from '../files/getExportDirectory';

const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{N}.]+/gu;
/** File systems allow 255 bytes, and a UTF-16 code unit takes up to three. */
const MAX_FILE_NAME_LENGTH = 85;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const PRINT_OPTIONS: FilePrintOptions = {
  // A4, in points.
  width: 595,
  height: 842,
  // Only iOS reads `margins`. Android takes them from the document's @page rule.
  margins: { top: PAGE_MARGIN_PT, right: PAGE_MARGIN_PT, bottom: PAGE_MARGIN_PT, left: PAGE_MARGIN_PT },
  // Android's WebView would otherwise apply the system's font scale.
  textZoom: 100,
};

function getCacheFile(fileName: string): File {
  const directory = getExportDirectory();
  directory.create({ idempotent: true });
  // Truncating the start keeps the extension, from which iOS derives the file's type.
  return new File(directory, fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-').slice(-MAX_FILE_NAME_LENGTH));
}

async function copyToCache(uri: string, fileName: string): Promise<File> {
  const file = getCacheFile(fileName);
  await new File(uri).copy(file, { overwrite: true });
  return file;
}

export const nativeDocuments: DocumentService = {
  async openFile({ uri, fileName, mimeType }) {
    const file = await copyToCache(uri, fileName);
    if (Platform.OS !== 'android') return shareAsync(file.uri, { mimeType });
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: mimeType,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No installed app views `mimeType`.
      await shareAsync(file.uri, { mimeType });
    }
  },
  async shareFile({ uri, fileName, mimeType }) {
    const file = await copyToCache(uri, fileName);
    await shareAsync(file.uri, { mimeType });
  },
  async shareText({ text, encoding, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    file.write(text, { encoding: encoding ?? 'utf8' });
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ ...PRINT_OPTIONS, html });
    await nativeDocuments.shareFile({ uri, fileName, mimeType: 'application/pdf' });
  },
};
