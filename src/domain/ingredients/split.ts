import { tokenizeText } from './tokenize';
import type { Delimiter, Segment, TextRange, Token } from './types';

/** A bracket without a partner only separates, so that it cannot swallow the rest of the list. */
function replaceUnbalancedBrackets(items: (Token | Delimiter)[]): void {
  const openIndexes: number[] = [];
  items.forEach((item, index) => {
    if (item === 'open') openIndexes.push(index);
    else if (item === 'close' && openIndexes.pop() === undefined) items[index] = 'comma';
  });
  for (const index of openIndexes) items[index] = 'comma';
}

/** Of consecutive delimiters, the one that is latest in this array counts. */
const DELIMITER_PRECEDENCE: Delimiter[] = ['close', 'open', 'comma', 'sentenceEnd', 'colon'];

export function createSegment(
  { start, end }: TextRange,
  delimiter: Delimiter,
  depth: number,
  parent: Segment | null,
): Segment {
  return { start, end, delimiter, depth, parent, tokens: [], terms: [], section: 'list', mentions: [] };
}

/** Splits normalized `text` at its delimiters. */
export function splitSegments(text: string): Segment[] {
  const items = tokenizeText(text);
  replaceUnbalancedBrackets(items);

  const segments: Segment[] = [];
  const parents: (Segment | null)[] = [];
  let current: Segment | null = null;
  let delimiter: Delimiter | null = 'sentenceEnd';

  for (const item of items) {
    if (typeof item === 'string') {
      if (item === 'open') parents.push(delimiter === null || delimiter === 'close' ? current : null);
      if (item === 'close') current = parents.pop() ?? null;
      if (delimiter === null || DELIMITER_PRECEDENCE.indexOf(item) > DELIMITER_PRECEDENCE.indexOf(delimiter))
        delimiter = item;
    } else if (delimiter !== null) {
      current = createSegment(item, delimiter, parents.length, parents.at(-1) ?? null);
      current.tokens.push(item);
      segments.push(current);
      delimiter = null;
    } else if (current) {
      current.tokens.push(item);
      current.end = item.end;
    }
  }
  return segments;
}
