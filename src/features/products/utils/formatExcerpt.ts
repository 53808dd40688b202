const DEFAULT_MAX_LENGTH = 100;
const WHITESPACE_PATTERN = /\s+/g;

/** Returns the start of a label's `text` on one line, capitalized. Even one ingredient can be of any length. */
export function formatExcerpt(text: string, maxLength = DEFAULT_MAX_LENGTH): string {
  const excerpt = text.charAt(0).toUpperCase() + text.slice(1, maxLength).replace(WHITESPACE_PATTERN, ' ');
  return text.length > maxLength ? `${excerpt.trimEnd()}…` : excerpt;
}
