import { formatWeight } from '@/features/healthRecords';
import { useCurrentMedications } from '@/features/reminders';
import { useToday } from '@/services/useToday';
import { useListOpenDietsQuery } from '@/store/eliminationDietApi';
import { useGetLatestWeightQuery } from '@/store/healthRecordsApi';
import { useAccount, usePreferences } from '@/store/hooks';
import { usePet } from '@/store/petHooks';

import type { CardFacts } from '../utils/cardContent';

type CardState =
  | { status: 'missingPet' | 'loading' }
  | { status: 'error'; refetch: () => unknown }
  | { status: 'ready'; facts: CardFacts };

/** The card is ready only when every query has succeeded, so that none is shared without its diet or medication. */
export function useCardFacts(petId: string): CardState {
  const today = useToday();
  const pet = usePet(petId);
  const owner = useAccount();
  const { weightUnit } = usePreferences();
  const dietsQuery = useListOpenDietsQuery();
  const weightQuery = useGetLatestWeightQuery(petId);
  const medicationsQuery = useCurrentMedications(petId);
  if (!pet) return { status: 'missingPet' };

  const queries = [dietsQuery, weightQuery, medicationsQuery];
  if (queries.some(({ isError }) => isError)) {
    return { status: 'error', refetch: () => Promise.all(queries.map(({ refetch }) => refetch())) };
  }

  const { currentData: diets } = dietsQuery;
  const { currentData: weightEntry } = weightQuery;
  const { medications } = medicationsQuery;
  if (!diets || !medications || weightEntry === undefined) return { status: 'loading' };

  const diet = diets.find(({ plan }) => plan.petId === petId);
  const weightText = weightEntry && formatWeight(weightEntry.kg, weightUnit);
  return { status: 'ready', facts: { pet, owner, diet, medications, weightText, today } };
}
