import { decodeHTML } from 'entities/decode';

import { LETTERS } from '../vocabulary/spelling';

const BLOCK_TAG_PATTERN = /<\/?(?:br|p|div|li|ul|ol|tr|h[1-6])(?:\s[^<>]{0,200})?\/?>/gi;
// Tags are listed by name, because "<chicken>" and "<1% egg, >4% beef" are not markup.
const INLINE_TAG_PATTERN =
  /<\/?(?:a|b|i|u|em|strong|span|font|small|sup|sub|mark|table|tbody|td|th)(?:\s[^<>=]{1,40}=[^<>]{0,200})?>/gi;
const INVISIBLE_CHARACTER_PATTERN = /\u00ad\n?|[_\u200b-\u200d\u2060\ufeff]/g;
const LINE_BREAK_PATTERN = /\r\n?|[\u2028\u2029]/g;
/** Three or more single letters, one space apart: "C H I C K E N". */
const SPACED_LETTERS_PATTERN = /(?<![^\s,;:.([/-])[a-zà-ÿœ](?: [a-zà-ÿœ]){2,}(?![^\s,;:.*)\]/-])/gi;
const VITAMIN_LETTERS_PATTERN = /^[a-ehky ]+$/i;
const SPACE_PATTERN = /[^\S\n]{2,}|[^\S\n ]/g;
const PADDED_LINE_BREAK_PATTERN = / \n ?|\n /g;
// Before a conjunction the hyphen stands for an omitted word part: "Hühner- und Putenleber".
const WRAPPED_WORD_PATTERN = new RegExp(`([${LETTERS}])[-\\u2010\\u2011]\\n(?!(?:und|oder) )(?=[${LETTERS}])`, 'g');
const WRAP_PATTERN = /([^.\n])\n+/g;
/** A semicolon, or a comma that is not a decimal comma. */
const SEPARATOR_PATTERN = /;|,(?!\d)|\D,/;
const BRACKET_PAIR_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;
/** With fewer lines that have a separator, the text is a list of one ingredient a line. */
const MIN_SEPARATED_LINE_RATIO = 0.3;

/** Whether `line` has a comma or a semicolon between ingredients, outside brackets. */
export function hasSeparator(line: string): boolean {
  return SEPARATOR_PATTERN.test(line.replace(BRACKET_PAIR_PATTERN, ' '));
}

function joinSpacedLetters(letters: string): string {
  return VITAMIN_LETTERS_PATTERN.test(letters) ? letters : letters.replaceAll(' ', '');
}

/** Removes markup, and rejoins words that are letter-spaced or hyphenated across a line break. */
export function normalizeText(rawText: string): string {
  return decodeHTML(rawText)
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(BLOCK_TAG_PATTERN, '\n')
    .replace(INLINE_TAG_PATTERN, '')
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(SPACED_LETTERS_PATTERN, joinSpacedLetters)
    .replace(SPACE_PATTERN, ' ')
    .replace(PADDED_LINE_BREAK_PATTERN, '\n')
    .replace(WRAPPED_WORD_PATTERN, '$1')
    .trim();
}

/**
 * Turns the lines or blocks of text recognition into running text for the owner to correct.
 * Breaks are kept after a sentence, and in a list without commas, where they are the only separators.
 */
export function joinRecognizedText(blocks: readonly string[]): string {
  const text = normalizeText(
    blocks
      .map((block) => block.trim())
      .filter((block) => block !== '')
      .join('\n'),
  );
  const lines = text.split('\n');
  const isWrapped = lines.filter(hasSeparator).length >= MIN_SEPARATED_LINE_RATIO * lines.length;
  return isWrapped ? text.replace(WRAP_PATTERN, '$1 ') : text;
}
