import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components';
import type { Vaccination } from '@/domain/records';
import { classifyVaccinations } from '@/domain/vaccinations';
import { useToday } from '@/services/useToday';
import { useListVaccinationsQuery } from '@/store/healthRecordsApi';

import { type HealthTabProps, RecordListScreen } from './RecordListScreen';
import { VaccinationCard } from './VaccinationCard';
import { VaccinationSheet } from './VaccinationSheet';

export function VaccinationsTab({ pet, header }: HealthTabProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [editor, setEditor] = useState<{ vaccination?: Vaccination; initialName?: string } | null>(null);
  const query = useListVaccinationsQuery(pet.id);
  const vaccinations = query.currentData && classifyVaccinations(query.currentData, today);
  const firstRenewed = vaccinations?.find(({ status }) => status === 'renewed');

  return (
    <>
      <RecordListScreen
        tab="vaccinations"
        pet={pet}
        header={header}
        items={vaccinations}
        query={query}
        renderItem={({ item: vaccination }) => (
          <>
            {vaccination === firstRenewed && <SectionLabel title={t('healthRecords.vaccinations.earlier')} />}
            <VaccinationCard
              vaccination={vaccination}
              isReadOnly={pet.isReadOnly}
              onEdit={() => setEditor({ vaccination })}
              onRenew={() => setEditor({ initialName: vaccination.name })}
            />
          </>
        )}
        onAdd={() => setEditor({})}
      />
      {editor && !pet.isReadOnly && <VaccinationSheet {...editor} pet={pet} onClose={() => setEditor(null)} />}
    </>
  );
}
