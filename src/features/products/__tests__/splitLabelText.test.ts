import { analyzeFood, computeVerdict } from '@/domain/verdict';

import { listFlaggedIngredients } from '../utils/flaggedIngredients';
import { splitLabelText } from '../utils/splitLabelText';

function splitLabel(ingredientsText: string) {
  const analysis = analyzeFood({ ingredientsText });
  const { hits } = computeVerdict(analysis, [
    { allergenId: 'chicken', freeText: null, status: 'confirmed' },
    { allergenId: 'beef', freeText: null, status: 'confirmed' },
    { allergenId: null, freeText: 'Zorbium', status: 'suspected' },
  ]);
  return splitLabelText(analysis, listFlaggedIngredients(hits)).map((spans) =>
    spans.map(({ kind, start, end }) => ({ kind, text: analysis.displayText.slice(start, end) })),
  );
}

describe('splitLabelText', () => {
  it('marks each flagged or unrecognized ingredient once, in label order', () => {
    const spans = splitLabel('Lamb, rice, animal fat, Vitalplex, Zorbium, chicken').flat();

    expect(spans.filter(({ kind }) => kind !== 'plain')).toEqual([
      { kind: 'flagged', text: 'animal fat' },
      { kind: 'unrecognized', text: 'Vitalplex' },
      { kind: 'flagged', text: 'Zorbium' },
      { kind: 'flagged', text: 'chicken' },
    ]);
  });

  it.each(['lamb meal, ', 'chicken meal, ', 'beef,', 'beef (liver, '])(
    'loses no character of repeated "%s"',
    (part) => {
      const text = `${part.repeat(1000)}rice`;

      const spans = splitLabel(text).flat();

      expect(spans.map((span) => span.text).join('')).toBe(text);
    },
  );

  it('bounds the length of each paragraph of a long label', () => {
    const paragraphs = splitLabel('lamb meal, rice, chicken fat, '.repeat(600));

    const lengths = paragraphs.map((spans) => spans.map((span) => span.text).join('').length);

    expect(Math.max(...lengths)).toBeLessThan(1250);
  });
});
