export { createBarcodeSchema } from './utils/createBarcodeSchema';
export { describeVerdict, type VerdictDescription } from './utils/describeVerdict';
