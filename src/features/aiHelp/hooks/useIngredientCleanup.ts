import { useState } from 'react';

import { useFormField } from '@/components';
import { MAX_DOCUMENT_LENGTH } from '@/domain/limits';
import { listLostTermLabels } from '@/i18n/lostTerms';
import { useProposeIngredientsMutation } from '@/store/aiApi';
import { usePets } from '@/store/petHooks';

import { useAiAccess } from './useAiAccess';
import { dropsUnreadableText } from '../utils/dropsUnreadableText';

export type CleanupOutcome =
  | { kind: 'cleaned'; cleanedText: string }
  | { kind: 'lostTerms'; labels: string[] }
  | { kind: 'unverifiable' }
  | { kind: 'noList' }
  | { kind: 'failed'; error: unknown };

interface IngredientCleanupState {
  /** Null if the text has been edited since the request, so that a late reply never replaces newer input. */
  outcome: CleanupOutcome | null;
  canClean: boolean;
  isCleaning: boolean;
  cleanText: () => Promise<void>;
  acceptText: (cleanedText: string) => void;
  dismissOutcome: () => void;
}

/** Cleans the ingredient list in the Formik field `name`. */
export function useIngredientCleanup(name: string): IngredientCleanupState {
  const { value, setValue } = useFormField<string>(name);
  const pets = usePets();
  const requestAccess = useAiAccess();
  const [proposeIngredients, { isLoading }] = useProposeIngredientsMutation();
  const [result, setResult] = useState<{ sourceText: string; outcome: CleanupOutcome } | null>(null);
  const text = value.trim();

  async function requestOutcome(): Promise<CleanupOutcome> {
    const { data, error } = await proposeIngredients(text);
    if (!data) return { kind: 'failed', error };
    if (data.ingredients.length === 0) return { kind: 'noList' };
    const cleanedText = data.ingredients.join(', ');
    const allergies = pets.flatMap((pet) => pet.allergies);
    const labels = listLostTermLabels(text, cleanedText, allergies);
    if (labels.length > 0) return { kind: 'lostTerms', labels };
    return dropsUnreadableText(text, cleanedText) ? { kind: 'unverifiable' } : { kind: 'cleaned', cleanedText };
  }

  return {
    outcome: result?.sourceText === text ? result.outcome : null,
    canClean: text.length > 0 && text.length <= MAX_DOCUMENT_LENGTH,
    isCleaning: isLoading,
    async cleanText() {
      if (await requestAccess()) setResult({ sourceText: text, outcome: await requestOutcome() });
    },
    acceptText(cleanedText) {
      setResult(null);
      setValue(cleanedText);
    },
    dismissOutcome: () => setResult(null),
  };
}
