import SpellCheck from 'lucide-react-native/icons/spell-check';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { joinDetails } from '@/domain/text';
import { analyzeFood } from '@/domain/verdict';

const MAX_INGREDIENT_COUNT = 5;

function listUnrecognizedIngredients(ingredientsText: string): string[] {
  const { displayText, unrecognizedRanges } = analyzeFood({ ingredientsText });
  return unrecognizedRanges.slice(0, MAX_INGREDIENT_COUNT).map(({ start, end }) => displayText.slice(start, end));
}

/** Names the ingredients that text recognition has most likely misread. */
export function SpellingHint({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  const deferredText = useDeferredValue(text);
  const ingredients = useMemo(() => listUnrecognizedIngredients(deferredText), [deferredText]);
  if (ingredients.length === 0) return null;

  return <Banner icon={SpellCheck} title={t('scanner.check.spelling')} message={joinDetails(ingredients)} />;
}
