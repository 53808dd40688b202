import { File, Paths } from 'expo-file-system';
import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { type DocumentService, PAGE_MARGIN_PT } from './DocumentService';

const UNSAFE_FILE_NAME_PATTERN = /[^\p{L}\p{N}.]+/gu;
/** File systems allow 255 bytes, and a UTF-16 code unit takes up to three. */
const MAX_FILE_NAME_LENGTH = 85;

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
  // Truncating the start keeps the extension, from which iOS derives the file's type.
  return new File(Paths.cache, fileName.replace(UNSAFE_FILE_NAME_PATTERN, '-').slice(-MAX_FILE_NAME_LENGTH));
}

export const nativeDocuments: DocumentService = {
  async shareFile({ uri, fileName, mimeType }) {
    const file = getCacheFile(fileName);
    await new File(uri).copy(file, { overwrite: true });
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
