import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  Banner,
  createTextSchema,
  FormDateField,
  FormSheet,
  FormSubmitButton,
  useMutationFeedback,
} from '@/components';
import { listCommonestAllergens } from '@/domain/allergens';
import { MAX_LINE_LENGTH } from '@/domain/limits';
import { createRecordId } from '@/services/ids';
import { useToday } from '@/services/useToday';
import { useSaveChallengeMutation } from '@/store/eliminationDietApi';

import type { DietProps } from './DietProps';
import { IngredientField } from './IngredientField';
import { findMatchingAllergy, parseIngredient } from '../utils/ingredients';

/** Returns the suspected and then the commonest allergens, without the confirmed, tested and trial ones. */
function listUntestedAllergenIds({ pet, diet }: DietProps): string[] {
  const excludedIds = [
    diet.plan.protein,
    diet.plan.carb,
    ...diet.challenges.filter(({ outcome }) => outcome !== null).map(({ allergenId }) => allergenId),
    ...pet.allergies.filter(({ status }) => status === 'confirmed').map(({ allergenId }) => allergenId),
  ];
  const candidateIds = new Set([
    ...pet.allergies.flatMap(({ allergenId }) => allergenId ?? []),
    ...listCommonestAllergens(pet.species).map(({ id }) => id),
  ]);
  return [...candidateIds].filter((id) => !excludedIds.includes(id));
}

export function StartChallengeSheet({ pet, diet, onClose }: DietProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const reportMutation = useMutationFeedback();
  const [saveChallenge] = useSaveChallengeMutation();
  const [id] = useState(createRecordId);

  const formik = useFormik({
    initialValues: { ingredient: '', startDate: today },
    validationSchema: object({
      ingredient: createTextSchema(MAX_LINE_LENGTH).required(t('eliminationDiet.challenge.ingredientRequired')),
    }),
    async onSubmit({ ingredient, startDate }) {
      const mutation = saveChallenge({
        id,
        petId: pet.id,
        planId: diet.plan.id,
        allergenId: parseIngredient(ingredient),
        startDate,
        endDate: null,
        outcome: null,
      });
      if (await reportMutation(mutation, { message: t('eliminationDiet.challenge.started') })) onClose();
    },
  });
  const confirmedAllergies = pet.allergies.filter(({ status }) => status === 'confirmed');

  return (
    <FormikProvider value={formik}>
      <FormSheet title={t('eliminationDiet.challenge.newTitle')} onClose={onClose}>
        <IngredientField
          name="ingredient"
          label={t('eliminationDiet.challenge.ingredient')}
          suggestedIds={listUntestedAllergenIds({ pet, diet })}
        />
        {findMatchingAllergy(formik.values.ingredient, confirmedAllergies) && (
          <Banner tone="warning" message={t('eliminationDiet.challenge.confirmedAllergy', { name: pet.name })} />
        )}
        <FormDateField
          name="startDate"
          label={t('eliminationDiet.startDate')}
          hint={t('eliminationDiet.challenge.safetyHint')}
          minDate={diet.challenges.at(-1)?.endDate ?? diet.plan.startDate}
          maxDate={today}
        />
        <FormSubmitButton label={t('eliminationDiet.challenge.submit')} />
      </FormSheet>
    </FormikProvider>
  );
}
