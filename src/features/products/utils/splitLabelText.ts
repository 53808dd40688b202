import type { FoodAnalysis, TextRange } from '@/domain/verdict';

import type { FlaggedIngredient } from './flaggedIngredients';

/** A native text view lays out all of its text at once, so a long label is split into several. */
const MIN_PARAGRAPH_LENGTH = 1200;

export type LabelSpan = TextRange &
  ({ kind: 'plain' } | { kind: 'unrecognized' } | { kind: 'flagged'; ingredient: FlaggedIngredient });

type LabelText = Pick<FoodAnalysis, 'displayText' | 'unrecognizedRanges'>;

function listMarkedSpans({ unrecognizedRanges }: LabelText, ingredients: FlaggedIngredient[]): LabelSpan[] {
  const spansByStart = new Map<number, LabelSpan>();
  for (const range of unrecognizedRanges) spansByStart.set(range.start, { ...range, kind: 'unrecognized' });
  for (const ingredient of ingredients) {
    const { range } = ingredient;
    if (range) spansByStart.set(range.start, { ...range, kind: 'flagged', ingredient });
  }
  return [...spansByStart.values()].sort((first, second) => first.start - second.start);
}

/** Returns paragraphs of spans that together cover `displayText`. A paragraph ends at a space in a plain span. */
export function splitLabelText(label: LabelText, ingredients: FlaggedIngredient[]): LabelSpan[][] {
  const { displayText } = label;
  const paragraphs: LabelSpan[][] = [];
  let paragraph: LabelSpan[] = [];
  let offset = 0;

  function findParagraphEnd(): number {
    const minimumEnd = (paragraph[0]?.start ?? offset) + MIN_PARAGRAPH_LENGTH;
    const spaceIndex = displayText.indexOf(' ', Math.max(offset, minimumEnd));
    return spaceIndex === -1 ? Infinity : spaceIndex + 1;
  }

  function appendPlainText(end: number): void {
    while (offset < end) {
      const paragraphEnd = findParagraphEnd();
      const spanEnd = Math.min(end, paragraphEnd);
      paragraph.push({ kind: 'plain', start: offset, end: spanEnd });
      offset = spanEnd;
      if (spanEnd === paragraphEnd) {
        paragraphs.push(paragraph);
        paragraph = [];
      }
    }
  }

  for (const span of listMarkedSpans(label, ingredients)) {
    appendPlainText(span.start);
    paragraph.push(span);
    offset = span.end;
  }
  appendPlainText(displayText.length);
  return paragraph.length > 0 ? [...paragraphs, paragraph] : paragraphs;
}
