import type { Inflection, WordList } from './types';

/** The content of a character class for the letters of every script, combining accents included. */
export const LETTERS =
  'A-Za-z\\u00b5\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u02af\\u0300-\\u1cff\\u1e00-\\u1fff\\u3040-\\ud7ff\\ufb00-\\ufb06\\uff21-\\uff3a\\uff41-\\uff5a';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const UNDECOMPOSABLE_LETTER_PATTERN = /[ßœæøłı]/g;
const WORD_OR_NUMBER_PATTERN = new RegExp(`e\\d{3,4}|[${LETTERS}]+|\\d+`, 'g');
/** The start of a folded additive code with a gap, "e 120", but not of the amount in "vitamin e 120 mg". */
const SPACED_E_NUMBER_PATTERN = /\b(?<!vit[a-z]{0,6}\.? )e[ -](?=\d{3,4}\b(?! ?(?:mg|iu|ui|ie)\b))/g;
const WORD_JOINER_PATTERN = /[-']/g;
/** Shorter words list their own inflections, or "ein" would be a form of "Ei". */
const MIN_BASE_FORM_LENGTH = 3;
const REPLACEMENTS_BY_LETTER: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ł: 'l', ı: 'i' };

/** Lower-cases `text` and removes its accents and ligatures. */
export function foldText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENT_PATTERN, '')
    .replace(UNDECOMPOSABLE_LETTER_PATTERN, (letter) => REPLACEMENTS_BY_LETTER[letter] ?? letter);
}

/** Returns the folded words and numbers of `text`, joined by single spaces. */
export function foldPhrase(text: string): string {
  return foldText(text).replace(SPACED_E_NUMBER_PATTERN, 'e').match(WORD_OR_NUMBER_PATTERN)?.join(' ') ?? '';
}

/** Returns the folded entries of `wordList`. */
export function splitWordList(wordList: WordList): string[] {
  const entries = foldText(wordList).replace(WORD_JOINER_PATTERN, ' ').split(',');
  return entries.map((entry) => entry.trim()).filter((entry) => entry !== '');
}

/** Returns the folded `word` without `inflection`, or undefined if that does not apply. */
export function getBaseForm(word: string, { ending, baseEnding }: Inflection): string | undefined {
  if (!word.endsWith(ending)) return undefined;
  const baseForm = word.slice(0, -ending.length) + baseEnding;
  return baseForm.length >= MIN_BASE_FORM_LENGTH ? baseForm : undefined;
}

/** Returns each form that the folded `word` could be an inflection of. The forms need not be real words. */
export function listBaseForms(word: string, inflections: Inflection[]): string[] {
  return inflections.map((inflection) => getBaseForm(word, inflection)).filter((baseForm) => baseForm !== undefined);
}

/** Whether one insertion, deletion, substitution or transposition turns `first` into `second`. */
export function isOneEditApart(first: string, second: string): boolean {
  if (Math.abs(first.length - second.length) > 1 || first === second) return false;
  let start = 0;
  while (first[start] === second[start]) start += 1;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd -= 1;
    secondEnd -= 1;
  }
  if (firstEnd - start <= 1 && secondEnd - start <= 1) return true;
  const hasTwoDifferences = firstEnd - start === 2 && secondEnd - start === 2;
  return hasTwoDifferences && first[start] === second[start + 1] && first[start + 1] === second[start];
}
