import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordPlaceholder } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import { useGetFindingQuery } from '@/store/healthRecordsApi';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { FindingForm } from '../components/FindingForm';

export function FindingEditorScreen({ route }: ScreenProps<'FindingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { petId, findingId } = route.params;
  const pet = usePet(petId);
  const query = useGetFindingQuery(findingId ?? skipToken);

  if (!pet) return <MissingPetScreen />;
  if (!findingId) return <FindingForm pet={pet} />;
  if (!query.currentData) return <RecordPlaceholder query={query} missingTitle={t('healthRecords.findings.missing')} />;
  return <FindingForm pet={pet} finding={query.currentData} />;
}
