import { skipToken } from '@reduxjs/toolkit/query/react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Banner, ErrorState, LoadingState, NavigationHeader, Screen, Section } from '@/components';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { TRIGGER_PERIOD_DAYS } from '@/services/database/diaryAllergens';
import { useToday } from '@/services/useToday';
import { useGetTriggerReportQuery } from '@/store/diaryApi';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { TriggerResults } from '../components/TriggerResults';

export function PossibleTriggersScreen({ route }: ScreenProps<'PossibleTriggers'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const pet = usePet(route.params.petId);
  const query = useGetTriggerReportQuery(pet ? { petId: pet.id, species: pet.species, today } : skipToken);
  if (!pet) return <MissingPetScreen />;

  const report = query.currentData;
  const header = <NavigationHeader title={t('diary.triggers.title')} />;
  if (!report) {
    return <Screen header={header}>{query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />}</Screen>;
  }

  return (
    <Screen header={header}>
      <ReadOnlyBanner pet={pet} />
      <TriggerResults pet={pet} ranking={report} />
      {report.unknownEntryCount > 0 && (
        <Banner message={t('diary.triggers.unknownEntries', { count: report.unknownEntryCount })} />
      )}
      <Section title={t('diary.triggers.methodTitle')}>
        <AppText variant="caption" tone="muted">
          {t('diary.triggers.method', { dayCount: TRIGGER_PERIOD_DAYS })}
        </AppText>
      </Section>
    </Screen>
  );
}
