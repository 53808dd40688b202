export const products = {
  more: '{{count}} more',
  scanNext: 'Scan next',
  barcode: {
    label: 'Barcode',
    required: 'Enter the digits under the bars.',
    format: 'A barcode has 8 to 14 digits and no letters.',
    checkDigit: 'One digit seems wrong or missing. Please compare it with the pack.',
  },
  verdict: {
    red: { label: 'Not for {{name}}', title: 'Contains {{allergens}}' },
    orange: { label: 'Careful', title: 'May contain {{allergens}}' },
    green: { label: 'No match', title: 'Nothing {{name}} reacts to is listed' },
    unknown: { label: 'No verdict', title: 'Plum can’t tell from this list' },
    noIngredients: { label: 'No verdict', title: 'The ingredients are missing' },
    noAllergies: { label: 'Nothing to compare', title: 'No allergies recorded for {{name}}' },
    noPet: { label: 'Nothing to compare', title: 'Add a pet to get a verdict' },
  },
  savedFoods: { title: 'Saved foods' },
};
