import { normalizeBarcode } from '@/domain/barcodes';

/** After "Scan next" the camera still points at the previous pack. */
const REPEAT_DELAY_MS = 2500;

/** Reduces the camera's stream of detections to one barcode for each `start`. */
export class BarcodeFilter {
  private readonly candidates = new Set<string>();
  private previousBarcode: string | null = null;
  private startTime: number | null = null;

  start(): void {
    this.candidates.clear();
    this.startTime = Date.now();
  }

  /** Returns the normalized barcode at its second detection: one misread in ten has a valid check digit. */
  acceptDetection(data: string): string | null {
    const barcode = normalizeBarcode(data);
    if (!barcode || this.startTime === null) return null;
    if (barcode === this.previousBarcode && Date.now() - this.startTime < REPEAT_DELAY_MS) return null;
    if (!this.candidates.has(barcode)) {
      this.candidates.add(barcode);
      return null;
    }
    this.previousBarcode = barcode;
    this.startTime = null;
    return barcode;
  }
}
