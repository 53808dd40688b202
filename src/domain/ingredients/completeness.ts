import { listEntries } from './lists';
import type { IngredientList } from './lists';
import { containsRole, hasRole, isFood, isPercentage, parsePercentage } from './terms';
import type { Segment } from './types';

/** An ellipsis, but not the dotted line that leads to an amount. */
const ELLIPSIS_PATTERN = /^[\s,;)\]]*(?:…|\.\.\.)(?![.…\s]*\d)(?!\.)/;
const ELLIPSIS_WINDOW_LENGTH = 12;
/** Text that starts with a separator or an ellipsis, or closes a bracket before its first separator. */
const CUT_START_PATTERN = /^(?:[,;…]|\.\.\.|[^(,;]*[^\d(,;]\))/;
const MAX_OPENING_OFFSET = '... '.length;
/** Makers may leave water undeclared, so the shares of a whole list can add up to this little. */
const MIN_TOTAL_PERCENTAGE = 40;
const MIN_SOLE_ENTRY_PERCENTAGE = 90;
/** In a shorter list, an adjective after the last comma describes the food before it: "beef lung, dried". */
const MIN_CUT_LIST_LENGTH = 4;
const MIN_ADJECTIVE_LENGTH = 3;

function hasOmission({ segments }: IngredientList, text: string): boolean {
  return segments.some((segment) => {
    const { depth, end } = segment;
    if (depth === 0 && segment.terms.some((term) => hasRole(term, ['omission']) && !term.isTrace)) return true;
    return (depth === 0 || text[end] === ')') && ELLIPSIS_PATTERN.test(text.slice(end, end + ELLIPSIS_WINDOW_LENGTH));
  });
}

/** Whether the first ingredient is missing: ", rice", "and rice", "60%, rice". */
function isStartCut({ segments: [first, second] }: IngredientList, text: string): boolean {
  if (!first) return false;
  const isOpening = first.start <= MAX_OPENING_OFFSET;
  if (isOpening && CUT_START_PATTERN.test(text.slice(0, first.end + 1))) return true;
  const hasNoName = first.terms.every((term) => hasRole(term, ['descriptor', 'percentage']));
  return (
    (hasNoName && second?.delimiter === 'comma') ||
    (hasRole(first.terms[0], ['and']) && first.tokens[0]?.kind === 'word')
  );
}

/** Whether the text stops within the list: in an open bracket, after "and", or after an adjective such as "dried". */
function isEndCut({ segments }: IngredientList, text: string): boolean {
  const last = segments.at(-1);
  if (last?.end !== text.length) return false;
  if (text.lastIndexOf('(') > text.lastIndexOf(')')) return true;
  if (hasRole(last.terms.at(-1), ['and', 'or', 'with', 'of'])) return last.terms.some(isFood);
  const isAdjective =
    last.terms.length === 1 && containsRole(last, ['descriptor']) && last.end - last.start >= MIN_ADJECTIVE_LENGTH;
  return isAdjective && last.delimiter === 'comma' && segments.length >= MIN_CUT_LIST_LENGTH;
}

/** Returns the percentage in "salmon 70%" or "salmon (70%)", or undefined if `entry` declares none. */
function readShare(entry: Segment, next: Segment | undefined, text: string): number | undefined {
  const bracketTerms = next?.parent === entry && !next.terms.some(isFood) ? next.terms : [];
  const shares = [...entry.terms, ...bracketTerms].filter(isPercentage).map((term) => parsePercentage(term, text));
  return shares.length > 0 ? Math.max(...shares) : undefined;
}

/** Whether every entry has a share, and much of the food is unaccounted for: "lamb 4%, carrots 4%", "70% salmon". */
function hasMissingShare(list: IngredientList, text: string): boolean {
  const entries = new Set(listEntries(list));
  let total = 0;
  for (const [index, segment] of list.segments.entries()) {
    if (!entries.has(segment)) continue;
    const share = readShare(segment, list.segments[index + 1], text);
    if (share === undefined) return false;
    total += share;
  }
  return total > 0 && total < (entries.size === 1 ? MIN_SOLE_ENTRY_PERCENTAGE : MIN_TOTAL_PERCENTAGE);
}

export function isIncomplete(list: IngredientList, text: string): boolean {
  return hasOmission(list, text) || isStartCut(list, text) || isEndCut(list, text) || hasMissingShare(list, text);
}
