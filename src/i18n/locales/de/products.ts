import type { products as englishProducts } from '../en/products';

export const products: typeof englishProducts = {
  more: '{{count}} weitere',
  scanNext: 'Weiter',
  barcode: {
    label: 'Barcode',
    required: 'Gib die Ziffern unter den Strichen ein.',
    format: 'Ein Barcode hat 8 bis 14 Ziffern und keine Buchstaben.',
    checkDigit: 'Eine Ziffer stimmt nicht oder fehlt. Bitte vergleiche mit der Packung.',
  },
  verdict: {
    red: { label: 'Nicht für {{name}}', title: 'Enthält {{allergens}}' },
    orange: { label: 'Vorsicht', title: 'Kann {{allergens}} enthalten' },
    green: { label: 'Kein Treffer', title: 'Nichts gelistet, worauf {{name}} reagiert' },
    unknown: { label: 'Kein Ergebnis', title: 'Plum kann es nicht sagen' },
    noIngredients: { label: 'Kein Ergebnis', title: 'Die Zutaten fehlen' },
    noAllergies: { label: 'Nichts zu vergleichen', title: 'Keine Allergien für {{name}} erfasst' },
    noPet: { label: 'Nichts zu vergleichen', title: 'Leg zuerst dein Tier an' },
  },
  savedFoods: { title: 'Gespeichertes Futter' },
};
