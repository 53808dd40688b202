import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/domain/text';
import { classifyVaccinations, isVaccinationDue } from '@/domain/vaccinations';
import { useToday } from '@/services/useToday';
import { useGetLatestWeightQuery, useListVaccinationsQuery } from '@/store/healthRecordsApi';
import { usePreferences } from '@/store/hooks';

import { formatWeight } from '../utils/weights';

/** Returns "4.2 kg · 1 vaccine due", or a description of the screen if there is neither. */
export function useHealthSummary(petId: string): string {
  const { t } = useTranslation();
  const today = useToday();
  const { weightUnit } = usePreferences();
  const { currentData: weight } = useGetLatestWeightQuery(petId);
  const { currentData: vaccinations = [] } = useListVaccinationsQuery(petId);
  const dueCount = classifyVaccinations(vaccinations, today).filter(isVaccinationDue).length;
  const summary = joinDetails([
    weight && formatWeight(weight.kg, weightUnit),
    dueCount > 0 && t('healthRecords.summary.due', { count: dueCount }),
  ]);
  return summary || t('healthRecords.summary.empty');
}
