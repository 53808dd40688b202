import { listEntries } from './lists';
import type { IngredientList } from './lists';
import { containsRole, hasRole, isFood, isPercentage, parsePercentage } from './terms';

/** An ellipsis, but not the dotted line that leads to an amount. */
const ELLIPSIS_PATTERN = /^[\s,;)\]]*(?:…|\.\.\.)(?![.…\s]*\d)(?!\.)/;
const ELLIPSIS_WINDOW_LENGTH = 12;
/** Text that starts with a separator or an ellipsis, or closes a bracket before its first separator. */
const CUT_START_PATTERN = /^(?:[,;…]|\.\.\.|[^(,;]*[^\d(,;]\))/;
const MAX_OPENING_OFFSET = '... '.length;
/** Makers may leave water undeclared, so the shares of a whole list can add up to this little. */
const MIN_TOTAL_PERCENTAGE = 40;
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

/** Whether every entry has a share, and most of the food is still unaccounted for: "lamb 4%, carrots 4%". */
function hasMissingShare(list: IngredientList, text: string): boolean {
  let total = 0;
  for (const { terms } of listEntries(list)) {
    const shares = terms.filter(isPercentage).map((term) => parsePercentage(term, text));
    if (shares.length === 0) return false;
    total += Math.max(...shares);
  }
  return total > 0 && total < MIN_TOTAL_PERCENTAGE;
}

export function isIncomplete(list: IngredientList, text: string): boolean {
  return hasOmission(list, text) || isStartCut(list, text) || isEndCut(list, text) || hasMissingShare(list, text);
}
