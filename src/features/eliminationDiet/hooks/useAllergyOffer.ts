import { useTranslation } from 'react-i18next';

import { useConfirm, useMutationFeedback } from '@/components';
import { formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import { formatList } from '@/i18n/format';
import type { PetProfile } from '@/services/database/pets';
import { createRecordId } from '@/services/ids';
import { useSaveAllergyMutation } from '@/store/allergiesApi';

import { listUnrecordedAllergies } from '../utils/ingredients';

/** Returns `offerAllergy`, which asks whether to record `ingredient` as a suspected allergy, unless it is recorded. */
export function useAllergyOffer(pet: PetProfile): (ingredient: string) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const [saveAllergy] = useSaveAllergyMutation();

  return async function offerAllergy(ingredient) {
    const allergies = listUnrecordedAllergies(ingredient, pet.allergies);
    if (allergies.length === 0) return;
    const allergen = formatList(allergies.map(formatAllergy).map(formatInlineLabel));
    const isConfirmed = await confirm({
      title: t('eliminationDiet.allergyOffer.title', { allergen }),
      message: t('eliminationDiet.allergyOffer.message', { name: pet.name }),
      confirmLabel: t('eliminationDiet.allergyOffer.confirm'),
      cancelLabel: t('eliminationDiet.allergyOffer.cancel'),
    });
    if (!isConfirmed) return;

    const note = t('eliminationDiet.allergyOffer.note');
    for (const allergy of allergies) {
      const mutation = saveAllergy({ ...allergy, id: createRecordId(), petId: pet.id, status: 'suspected', note });
      await reportMutation(mutation, { message: t('allergies.saved', { allergen: formatAllergy(allergy) }) });
    }
  };
}
