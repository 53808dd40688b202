import { analyzeFood } from '@/domain/verdict';

const WORD_PATTERN = /\p{L}+/gu;

function isUnderstood(ingredientsText: string): boolean {
  return analyzeFood({ ingredientsText }).unknownReason === null;
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Whether `cleanedText` can earn a green only because it omits words of an `originalText` that could not. */
export function dropsUnreadableText(originalText: string, cleanedText: string): boolean {
  if (isUnderstood(originalText) || !isUnderstood(cleanedText)) return false;
  const retainedWords = new Set(listWords(cleanedText));
  return listWords(originalText).some((word) => !retainedWords.has(word));
}
