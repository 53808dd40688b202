import { getSenses } from './lexicon';
import { hasSeparator } from './normalize';
import type { Delimiter, Token } from './types';
import { createRoleMorpheme, getWord } from './words';
import { LETTERS } from '../vocabulary/spelling';

// One digit or letter-like symbol between letters is a text recognition error, and stays in its word.
const WORD_SOURCE = `[${LETTERS}]+(?:[\\d©¢€£$@][${LETTERS}]+)*`;
const NUMBER_SOURCE = '\\d+(?:[.,]\\d+)*( ?%)?';
const PUNCTUATION_SOURCE = '\\n+| [-–—] |[,;:.!?…()[\\]{}&+/•·|，、；（）]';
// The end of a web address only separates. As a word, "com" would be read as a damaged "corn".
const DOMAIN_SUFFIX_SOURCE = '\\.(?:com|org)\\b';
const TOKEN_PATTERN = new RegExp(
  `${DOMAIN_SUFFIX_SOURCE}|(${WORD_SOURCE})|(${NUMBER_SOURCE})|${PUNCTUATION_SOURCE}`,
  'g',
);
/** Matches either period of "u.a.", given the three characters before the period and the two after it. */
const INITIALISM_PATTERN = /^.(?:\.[a-z]\.|[^a-z][a-z]\.[a-z]\.)/i;
const HYPHEN_GAPS = ['-', '- ', ' -', ' - ', ' -\n'];
const CODE_GAPS = [' ', '-'];
const VITAMIN_PATTERN = /vit[a-z]*\.? $/i;

const OPENING_BRACKETS = '([{（';
const CLOSING_BRACKETS = ')]}）';
const CONJUNCTION_SIGNS = '&+/';
const SENTENCE_END_SIGNS = '.!?…';

const NUMBER_MORPHEMES = [createRoleMorpheme('number')];
const PERCENTAGE_MORPHEMES = [createRoleMorpheme('percentage')];
const CONJUNCTION_MORPHEMES = [createRoleMorpheme('and')];

function isKnownWord(word: string): boolean {
  return getWord(word).morphemes.every(({ senses }) => senses.length > 0);
}

/** "E322", "E 322". With a gap only a vague term counts, since "E 150" is more often an amount of vitamin E. */
function isAdditiveCode(letter: Token, digits: Token, text: string): boolean {
  if (letter.end === digits.start) return getSenses(letter.text + digits.text).length > 0;
  if (letter.text !== 'e' || !CODE_GAPS.includes(text.slice(letter.end, digits.start))) return false;
  if (VITAMIN_PATTERN.test(text.slice(Math.max(0, letter.start - 'vitamines '.length), letter.start))) return false;
  return getSenses(letter.text + digits.text).some(({ meaning }) => meaning.role === 'vague');
}

/** Whether two tokens are one word: an additive's code ("E322"), or a hyphenation that lost its line break. */
function isOneWord(first: Token, second: Token, text: string): boolean {
  if (first.kind !== 'word') return false;
  if (second.kind === 'number') return isAdditiveCode(first, second, text);
  const gap = text.slice(first.end, second.start);
  if (second.kind !== 'word' || !HYPHEN_GAPS.includes(gap)) return false;
  const word = first.text + second.text;
  if (!isKnownWord(first.text) || !isKnownWord(second.text)) return isKnownWord(word);
  return gap !== '-' && isKnownWord(word) && getWord(word).morphemes.length === 1;
}

function isAbbreviationPeriod(text: string, offset: number, previous: Token | undefined): boolean {
  if (previous?.end !== offset) return false;
  if (INITIALISM_PATTERN.test(text.slice(Math.max(0, offset - 3), offset + 3))) return true;
  return getSenses(previous.text).some(({ meaning }) => meaning.role === 'abbreviation');
}

function createToken(match: RegExpExecArray): Token | undefined {
  const text = match[0];
  const start = match.index;
  const end = start + text.length;
  if (match[1]) {
    const { foldedText, morphemes } = getWord(text);
    return { kind: 'word', text: foldedText, start, end, morphemes };
  }
  if (match[3]) return { kind: 'percentage', text, start, end, morphemes: PERCENTAGE_MORPHEMES };
  if (match[2]) return { kind: 'number', text, start, end, morphemes: NUMBER_MORPHEMES };
  if (!CONJUNCTION_SIGNS.includes(text)) return undefined;
  return { kind: 'conjunction', text, start, end, morphemes: CONJUNCTION_MORPHEMES };
}

function getDelimiter(sign: string): Delimiter {
  if (OPENING_BRACKETS.includes(sign)) return 'open';
  if (CLOSING_BRACKETS.includes(sign)) return 'close';
  if (SENTENCE_END_SIGNS.includes(sign) || sign.startsWith('\n\n')) return 'sentenceEnd';
  return sign === ':' ? 'colon' : 'comma';
}

/** Returns the words, amounts and delimiters of normalized `text`, in order. */
export function tokenizeText(text: string): (Token | Delimiter)[] {
  const hasSeparatorByLine = text.includes('\n') ? text.split('\n').map(hasSeparator) : [];
  const items: (Token | Delimiter)[] = [];
  let lineIndex = 0;
  let previous: Token | undefined;

  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const token = createToken(match);
    if (token && previous && isOneWord(previous, token, text)) {
      if (items[items.length - 1] !== previous) items.pop();
      previous.text += token.text;
      previous.end = token.end;
      previous.morphemes = getWord(previous.text).morphemes;
    } else if (token) {
      items.push(token);
      previous = token;
    } else {
      const sign = match[0];
      const isWrap = sign === '\n' && (hasSeparatorByLine[lineIndex] || hasSeparatorByLine[lineIndex + 1]);
      if (sign.startsWith('\n')) lineIndex += sign.length;
      if (!isWrap && !(sign === '.' && isAbbreviationPeriod(text, match.index, previous)))
        items.push(getDelimiter(sign));
    }
  }
  return items;
}
