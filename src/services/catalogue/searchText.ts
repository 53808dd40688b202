import { foldPhrase } from '@/domain/vocabulary/spelling';

const APOSTROPHE_PATTERN = /['’`´]/g;

/** Ignores case, accents and punctuation, so that "hills pate" finds "Hill’s Pâté". */
export function foldSearchText(text: string): string {
  return foldPhrase(text.replace(APOSTROPHE_PATTERN, ''));
}

/** A food matches `typedText` if its folded name contains each of the returned words. */
export function listSearchWords(typedText: string): string[] {
  return foldSearchText(typedText).split(' ').filter(Boolean);
}
