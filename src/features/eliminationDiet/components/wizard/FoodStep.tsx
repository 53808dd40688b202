import { useFormikContext } from 'formik';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, FormTextField } from '@/components';
import { findAllergenIds } from '@/domain/allergenChoices';
import { type AllergenId, coversAllergen } from '@/domain/allergens';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import type { EliminationPlan } from '@/domain/records';
import { formatAllergen, formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import type { PetProfile } from '@/services/database/pets';
import { useListDiaryAllergenIdsQuery } from '@/store/diaryApi';

import { StepHeading } from './StepHeading';
import { formatInlineIngredient } from '../../utils/dietLabels';
import { findMatchingAllergy, parseIngredient } from '../../utils/ingredients';
import type { PlanFormValues } from '../../utils/planForm';
import { IngredientField } from '../IngredientField';

const INGREDIENT_FIELDS: { name: 'protein' | 'carb'; suggestedIds: AllergenId[] }[] = [
  { name: 'protein', suggestedIds: ['rabbit', 'horse', 'venison', 'kangaroo', 'goat', 'insect', 'ostrich', 'duck'] },
  { name: 'carb', suggestedIds: ['potato', 'sweetPotato', 'millet', 'pumpkin', 'tapioca', 'quinoa', 'buckwheat'] },
];

interface FoodStepProps {
  pet: PetProfile;
  restartedPlan: EliminationPlan | undefined;
}

export function FoodStep({ pet, restartedPlan }: FoodStepProps): ReactElement {
  const { t } = useTranslation();
  const { values } = useFormikContext<PlanFormValues>();
  const { currentData: diaryAllergenIds = [] } = useListDiaryAllergenIdsQuery(pet.id);

  function getNoveltyWarning(typedText: string): string | null {
    const allergy = findMatchingAllergy(typedText, pet.allergies);
    if (allergy) {
      return t('eliminationDiet.wizard.isAllergen', {
        name: pet.name,
        allergen: formatInlineLabel(formatAllergy(allergy)),
      });
    }
    const ingredient = parseIngredient(typedText);
    // The diary is expected to hold the restarted plan's own food.
    if (ingredient === restartedPlan?.protein || ingredient === restartedPlan?.carb) return null;
    const eatenId = findAllergenIds(ingredient).find((id) =>
      diaryAllergenIds.some((diaryId) => coversAllergen(id, diaryId)),
    );
    if (!eatenId) return null;
    return t('eliminationDiet.wizard.isInDiary', { name: pet.name, allergen: formatInlineIngredient(eatenId) });
  }

  return (
    <>
      <StepHeading
        title={t(`eliminationDiet.wizard.${values.foodType}.title`)}
        message={t(`eliminationDiet.wizard.${values.foodType}.message`, { name: pet.name })}
      />
      {values.foodType === 'prescribed' ? (
        <FormTextField
          name="prescribedFood"
          label={t('eliminationDiet.wizard.prescribedFood')}
          autoCapitalize="words"
          maxLength={MAX_LINE_LENGTH}
        />
      ) : (
        INGREDIENT_FIELDS.map(({ name, suggestedIds }) => {
          const warning = getNoveltyWarning(values[name]);
          return (
            <Fragment key={name}>
              <IngredientField
                name={name}
                label={t(`eliminationDiet.wizard.${name}`)}
                suggestedIds={suggestedIds.filter((id) => !getNoveltyWarning(formatAllergen(id)))}
              />
              {warning && <Banner tone="warning" message={warning} />}
            </Fragment>
          );
        })
      )}
    </>
  );
}
