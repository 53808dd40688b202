import { getSenses } from './lexicon';
import { SEPARATOR_PATTERN } from './normalize';
import type { Delimiter, Segment, Token } from './types';
import { foldText, LETTERS } from '../vocabulary/spelling';

// A 0 or 1 between letters is an OCR error, and stays in its word.
const WORD_SOURCE = `[${LETTERS}]+(?:[01][${LETTERS}]+)*`;
const NUMBER_SOURCE = '\\d+(?:[.,]\\d+)*( ?%)?';
const PUNCTUATION_SOURCE = '\\n+| [-–—] |[,;:.!?()[\\]{}&+/•·|，、；（）]';
const TOKEN_PATTERN = new RegExp(`(${WORD_SOURCE})|(${NUMBER_SOURCE})|${PUNCTUATION_SOURCE}`, 'g');
/** Matches up to a period of "u.a." or "I.E.", in a window of three characters before it and two after it. */
const INITIALISM_PATTERN = /^.(?:\.[a-z]\.|[^a-z][a-z]\.[a-z]\.)/i;

const OPENING_BRACKETS = '([{（';
const CLOSING_BRACKETS = ')]}）';
const CONJUNCTION_SIGNS = '&+/';
const SENTENCE_END_SIGNS = '.!?';

function isAbbreviationPeriod(text: string, offset: number, previous: Token | Delimiter | undefined): boolean {
  if (typeof previous !== 'object' || previous.end !== offset) return false;
  if (INITIALISM_PATTERN.test(text.slice(Math.max(0, offset - 3), offset + 3))) return true;
  return getSenses(previous.text).some(({ meaning }) => meaning.role === 'abbreviation');
}

function tokenizeText(text: string): (Token | Delimiter)[] {
  const hasSeparatorByLine = text.split('\n').map((line) => SEPARATOR_PATTERN.test(line));
  const items: (Token | Delimiter)[] = [];
  let lineIndex = 0;

  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const matchedText = match[0];
    const start = match.index;
    const end = start + matchedText.length;
    if (match[1]) items.push({ kind: 'word', text: foldText(matchedText), start, end });
    else if (match[2]) items.push({ kind: match[3] ? 'percentage' : 'number', text: matchedText, start, end });
    else if (CONJUNCTION_SIGNS.includes(matchedText))
      items.push({ kind: 'conjunction', text: matchedText, start, end });
    else if (OPENING_BRACKETS.includes(matchedText)) items.push('open');
    else if (CLOSING_BRACKETS.includes(matchedText)) items.push('close');
    else if (matchedText === ':') items.push('colon');
    else if (SENTENCE_END_SIGNS.includes(matchedText)) {
      if (!isAbbreviationPeriod(text, start, items[items.length - 1])) items.push('sentenceEnd');
    } else if (matchedText.startsWith('\n')) {
      const isWrap = hasSeparatorByLine[lineIndex] || hasSeparatorByLine[lineIndex + 1];
      if (matchedText.length > 1) items.push('sentenceEnd');
      else if (!isWrap) items.push('comma');
      lineIndex += matchedText.length;
    } else items.push('comma');
  }
  return items;
}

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

/** Splits normalized `text` at its delimiters. Later steps set each segment's `terms` and `section`. */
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
      const parent = parents[parents.length - 1] ?? null;
      current = {
        start: item.start,
        end: item.end,
        tokens: [item],
        terms: [],
        depth: parents.length,
        parent,
        delimiter,
        section: 'list',
      };
      segments.push(current);
      delimiter = null;
    } else if (current) {
      current.tokens.push(item);
      current.end = item.end;
    }
  }
  return segments;
}
