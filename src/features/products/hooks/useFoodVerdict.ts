import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { MascotMood } from '@/components';
import { type Caution, computeVerdict, listCautions, type Verdict } from '@/domain/verdict';
import { getTrialFoodStatus, useRunningDiet } from '@/features/eliminationDiet';
import type { PetProfile } from '@/services/database/pets';
import { playVerdictHaptic } from '@/services/haptics';
import { usePetSelection } from '@/store/petHooks';

import { describeVerdict, type VerdictDescription } from '../utils/describeVerdict';
import { type FlaggedIngredient, listFlaggedIngredients } from '../utils/flaggedIngredients';
import type { ResolvedFood } from '../utils/resolveFood';
import { selectMascotMood } from '../utils/selectMascotMood';

interface FoodVerdict {
  pet: PetProfile | undefined;
  verdict: Verdict;
  description: VerdictDescription;
  flaggedIngredients: FlaggedIngredient[];
  cautions: Caution[];
  mood: MascotMood;
}

/** Computes the verdict for the selected pet's current allergies, and plays its haptic. */
export function useFoodVerdict({ analysis, reference }: ResolvedFood): FoodVerdict {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { selectedPet: pet } = usePetSelection();
  const isOutsideDiet = getTrialFoodStatus(useRunningDiet(pet?.id), reference) === 'outsideDiet';
  const verdict = useMemo(() => computeVerdict(analysis, pet?.allergies ?? []), [analysis, pet]);
  const description = describeVerdict(verdict, pet);
  const cautions = listCautions(analysis, pet?.species);
  const isGreenWithCaution = description.level === 'green' && (cautions.length > 0 || isOutsideDiet);

  useEffect(() => {
    if (navigation.isFocused()) playVerdictHaptic(description.level);
  }, [description.level, navigation, pet?.id]);

  return {
    pet,
    verdict,
    description: isGreenWithCaution
      ? { ...description, icon: TriangleAlert, label: t('products.cautions.label') }
      : description,
    flaggedIngredients: listFlaggedIngredients(verdict.hits),
    cautions,
    mood: selectMascotMood(description.level, cautions, isOutsideDiet),
  };
}
