import type { TextRecognizer } from '@/services/textRecognition/TextRecognizer';

/** Returns the lines that were set last, whatever the image. By default it finds no text. */
export class FakeTextRecognizer implements TextRecognizer {
  private lines: string[] = [];

  async recognizeText(): Promise<string[]> {
    return this.lines;
  }

  setLines(lines: string[]): void {
    this.lines = lines;
  }
}
