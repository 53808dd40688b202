import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Chip, FormTextField, useFormField, WrapRow } from '@/components';
import { getAllergen, searchAllergens } from '@/domain/allergens';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { formatAllergen } from '@/i18n/allergens';
import { spacing } from '@/theme';

import { parseIngredient } from '../utils/ingredients';

const MAX_SUGGESTION_COUNT = 6;

interface IngredientFieldProps {
  name: string;
  label: string;
  /** The allergens to offer while the field holds no search text. */
  suggestedIds: string[];
}

/** A Formik text field with suggestions from the allergen catalogue. */
export function IngredientField({ name, label, suggestedIds }: IngredientFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>(name);
  const ingredient = parseIngredient(value);
  const isSearching = ingredient !== '' && !getAllergen(ingredient);
  const allergenIds = isSearching ? searchAllergens(value).map(({ id }) => id) : suggestedIds;

  function selectAllergen(allergenId: string): void {
    Keyboard.dismiss();
    setValue(formatAllergen(allergenId));
  }

  return (
    <View style={styles.field}>
      <FormTextField
        name={name}
        label={label}
        placeholder={t('eliminationDiet.ingredientPlaceholder')}
        maxLength={MAX_LINE_LENGTH}
      />
      <WrapRow>
        {allergenIds.slice(0, MAX_SUGGESTION_COUNT).map((id) => (
          <Chip
            key={id}
            role="radio"
            label={formatAllergen(id)}
            isSelected={id === ingredient}
            onPress={() => selectAllergen(id)}
          />
        ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
