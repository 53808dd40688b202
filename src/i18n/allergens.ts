import { getAllergenLabel } from '@/domain/allergens';
import type { Allergy } from '@/domain/records';

import { getLanguage } from './index';

/** Returns the catalogue's label in the app's language, or `allergenId` itself if the catalogue lacks it. */
export function formatAllergen(allergenId: string): string {
  return getAllergenLabel(allergenId, getLanguage());
}

export function formatAllergy({ allergenId, freeText }: Pick<Allergy, 'allergenId' | 'freeText'>): string {
  return allergenId ? formatAllergen(allergenId) : (freeText ?? '');
}

/** Adapts a label to the middle of a sentence. German nouns keep their capital. */
export function formatInlineLabel(label: string): string {
  return getLanguage() === 'de' ? label : label.toLowerCase();
}
