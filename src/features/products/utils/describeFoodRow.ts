import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { computeVerdict, type FoodAnalysis, listCautions } from '@/domain/verdict';
import { i18n } from '@/i18n';
import type { PetProfile } from '@/services/database/pets';

import { describeVerdict, type VerdictDescription } from './describeVerdict';

/** Describes a verdict in one row. A row does not list cautions, so a food with one gets no green tick. */
export function describeFoodRow(
  analysis: FoodAnalysis,
  pet: PetProfile | undefined,
): Pick<VerdictDescription, 'icon' | 'tone' | 'title'> {
  const description = describeVerdict(computeVerdict(analysis, pet?.allergies ?? []), pet);
  if (description.level !== 'green' || listCautions(analysis, pet?.species).length === 0) return description;
  return { icon: CircleAlert, tone: 'warning', title: i18n.t('scanHistory.greenWithCaution') };
}
