import { useFormikContext } from 'formik';
import Barcode from 'lucide-react-native/icons/barcode';
import Bookmark from 'lucide-react-native/icons/bookmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FormTextField, ListRow, Pill, RowGroup, WrapRow } from '@/components';
import { getFoodKey } from '@/domain/foodKey';
import { analyzeFood, computeVerdict } from '@/domain/verdict';
import { OpenDataCredit } from '@/features/foodSearch';
import { describeVerdict } from '@/features/products';
import type { PetProfile } from '@/services/database/pets';

import { SelectedFood } from './SelectedFood';
import { type FoodSuggestion, useFoodSuggestions } from '../hooks/useFoodSuggestions';
import type { EntryFormValues } from '../utils/entryForm';

const SOURCE_ICONS = { recent: RotateCcw, saved: Bookmark, openData: Barcode, community: Barcode };

/** Free text is no full ingredient list, so it can warn but never be green. */
function AllergenWarning({ pet, foodText }: { pet: PetProfile; foodText: string }): ReactElement | null {
  const verdict = computeVerdict(analyzeFood({ ingredientsText: foodText }), pet.allergies);
  if (verdict.hits.length === 0) return null;

  const { icon, tone, title } = describeVerdict(verdict, pet);
  return (
    <WrapRow>
      <Pill icon={icon} tone={tone} label={title} />
    </WrapRow>
  );
}

/** Takes free text, or a recent food, saved food or catalogue product from its suggestions. */
export function FoodField({ pet }: { pet: PetProfile }): ReactElement {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<EntryFormValues>();
  const [acceptedText, setAcceptedText] = useState(values.foodText || null);
  const suggestions = useFoodSuggestions(pet, values.foodText);
  const areSuggestionsVisible = suggestions.length > 0 && values.foodText !== acceptedText;

  function selectSuggestion({ foodText, productBarcode, personalFoodId, amountGrams }: FoodSuggestion): void {
    Keyboard.dismiss();
    setAcceptedText(foodText);
    const amount = values.amount || String(amountGrams ?? '');
    void setValues({ ...values, foodText, productBarcode, personalFoodId, amount });
  }

  function formatSource({ source, brand }: FoodSuggestion): string | undefined {
    return source === 'recent' || source === 'saved' ? t(`diary.editor.sources.${source}`) : brand;
  }

  if (values.productBarcode || values.personalFoodId) {
    return (
      <SelectedFood
        pet={pet}
        food={values}
        onClear={() => setValues({ ...values, foodText: '', productBarcode: null, personalFoodId: null })}
      />
    );
  }

  return (
    <>
      <FormTextField
        name="foodText"
        icon={Search}
        label={t('diary.editor.food')}
        placeholder={t('diary.editor.foodPlaceholder')}
        hint={t('diary.editor.foodHint')}
        returnKeyType="done"
      />
      <AllergenWarning pet={pet} foodText={values.foodText} />
      {areSuggestionsVisible && (
        <>
          <RowGroup>
            {suggestions.map((suggestion) => (
              <ListRow
                key={getFoodKey(suggestion, suggestion.foodText)}
                icon={SOURCE_ICONS[suggestion.source]}
                title={suggestion.foodText}
                subtitle={formatSource(suggestion)}
                hasChevron={false}
                onPress={() => selectSuggestion(suggestion)}
              />
            ))}
          </RowGroup>
          {suggestions.some(({ source }) => source === 'openData') && <OpenDataCredit />}
        </>
      )}
    </>
  );
}
