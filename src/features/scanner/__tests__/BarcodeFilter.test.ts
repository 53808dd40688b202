import { BarcodeFilter } from '../utils/BarcodeFilter';

const BARCODE = '2000000000015';
const OTHER_BARCODE = '2000000000022';

let filter: BarcodeFilter;

beforeEach(() => {
  jest.useFakeTimers();
  filter = new BarcodeFilter();
  filter.start();
});

afterEach(() => jest.useRealTimers());

function listAcceptedBarcodes(...detections: string[]) {
  return detections.flatMap((data) => filter.acceptDetection(data) ?? []);
}

describe('BarcodeFilter', () => {
  it('accepts a repeated detection once', () => {
    expect(listAcceptedBarcodes(BARCODE, BARCODE, BARCODE, BARCODE)).toEqual([BARCODE]);
  });

  it('ignores a single misread', () => {
    expect(listAcceptedBarcodes(OTHER_BARCODE, BARCODE, BARCODE)).toEqual([BARCODE]);
  });

  it('ignores a code with a wrong check digit', () => {
    expect(listAcceptedBarcodes('2000000000016', '2000000000016')).toEqual([]);
  });

  it('skips the previous barcode directly after a restart', () => {
    listAcceptedBarcodes(BARCODE, BARCODE);
    filter.start();

    expect(listAcceptedBarcodes(BARCODE, BARCODE, OTHER_BARCODE, OTHER_BARCODE)).toEqual([OTHER_BARCODE]);
  });

  it('accepts the previous barcode again after a delay', () => {
    listAcceptedBarcodes(BARCODE, BARCODE);
    filter.start();
    jest.advanceTimersByTime(3000);

    expect(listAcceptedBarcodes(BARCODE, BARCODE)).toEqual([BARCODE]);
  });
});
