import type { DocumentService } from '@/services/documents/DocumentService';

function downloadFile(href: string, download: string): void {
  Object.assign(document.createElement('a'), { href, download }).click();
}

/** Downloads stand in for the share sheet. A PDF is downloaded as the HTML that a phone would print. */
export const browserDocuments: DocumentService = {
  openFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
  shareFile: async ({ uri, fileName }) => downloadFile(uri, fileName),
  shareText: async ({ text, encoding, fileName, mimeType }) =>
    downloadFile(
      encoding ? `data:${mimeType};${encoding},${text}` : URL.createObjectURL(new Blob([text], { type: mimeType })),
      fileName,
    ),
  sharePdf: ({ html, fileName }) =>
    browserDocuments.shareText({ text: html, fileName: `${fileName}.html`, mimeType: 'text/html' }),
};
