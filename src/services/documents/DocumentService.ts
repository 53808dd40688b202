/** `fileName` is the name that the recipient sees, with its extension. It may hold any text of the user's. */
export interface DocumentService {
  /** Opens the share sheet for an existing file. */
  shareFile(file: { uri: string; fileName: string; mimeType: string }): Promise<void>;
  /** Writes `text` to a file and opens the share sheet for it. */
  shareText(file: { text: string; fileName: string; mimeType: string }): Promise<void>;
  /** Prints `html` to a PDF file and opens the share sheet for it. */
  sharePdf(file: { html: string; fileName: string }): Promise<void>;
}
