export interface TextRecognizer {
  /** Returns the image's lines or blocks of text. Their breaks are wraps, not separators. */
  recognizeText(imageUri: string): Promise<string[]>;
}
