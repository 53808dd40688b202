export { BarcodeField } from './components/BarcodeField';
export { IngredientsField } from './components/IngredientsField';
export { WholeListField } from './components/WholeListField';
export { describeFoodRow } from './utils/describeFoodRow';
export { describeVerdict, type VerdictDescription } from './utils/describeVerdict';
export { createBarcodeSchema, createIngredientsSchema } from './utils/foodSchemas';
export { QUALITY_TONES } from './utils/qualityTones';
