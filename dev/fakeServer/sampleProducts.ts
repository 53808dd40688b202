import { buildProduct } from '../testing/builders';

/** Invented products. */
export const SAMPLE_PRODUCTS = {
  chicken: buildProduct({
    barcode: '2000000000015',
    name: 'Tender Bites Adult',
    brand: 'Meadow & Co',
    ingredientsText: 'Rice, chicken meal (18%), maize, animal fat, beet pulp, salmon oil, minerals',
  }),
  poultry: buildProduct({
    barcode: '2000000000022',
    name: 'Country Pâté',
    ingredientsText: 'Lamb (40%), poultry by-products, carrots, linseed oil, minerals',
  }),
  salmon: buildProduct({
    barcode: '2000000000039',
    name: 'Salmon & Rice',
    brand: 'North Creek',
    ingredientsText: 'Salmon (62%), rice (12%), pumpkin, salmon oil, minerals, taurine',
  }),
  withoutIngredients: buildProduct({ barcode: '2000000000046', name: 'Crunchy Pillows', ingredientsText: '' }),
  garlic: buildProduct({
    barcode: '2000000000053',
    name: 'Farmhouse Stew with Herbs',
    species: 'dog',
    ingredientsText: 'Lamb (55%), potatoes, carrots, peas, garlic (0.2%), parsley, minerals',
  }),
};
