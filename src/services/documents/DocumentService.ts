/** `fileName` is the name that the recipient sees, with its extension. It may hold any text of the user's. */
export interface DocumentService {
  /** Opens an existing file in Android's viewer. iOS, and Android without a viewer, open the share sheet. */
  openFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  /** Opens the share sheet for an existing file. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  /** Writes `text` to a file, decoded if `encoding` is set, and opens the share sheet for it. */
  shareText(file: { text: string; encoding?: 'base64'; fileName: string; mimeType: string }): Promise<void>;
  /** Prints `html` to an A4 PDF file and opens the share sheet for it. */
  sharePdf(file: { html: string; fileName: string }): Promise<void>;
}

export const PAGE_MARGIN_PT = 40;
