import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormSubmitButton, FormTextField, NavigationHeader, Screen } from '@/components';
import { getToday } from '@/domain/dates';
import type { Finding } from '@/domain/records';
import { ReadOnlyBanner } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';

import { FindingFilesField } from './FindingFilesField';
import { useFindingEditor } from '../hooks/useFindingEditor';

/** `finding` is undefined for a new finding. */
export function FindingForm({ pet, finding }: { pet: PetProfile; finding?: Finding }): ReactElement {
  const { t } = useTranslation();
  const formik = useFindingEditor(pet.id, finding);

  return (
    <FormikProvider value={formik}>
      <Screen
        header={<NavigationHeader title={t(finding ? 'healthRecords.findings.edit' : 'healthRecords.findings.new')} />}
        footer={!pet.isReadOnly && <FormSubmitButton label={t('common.save')} />}
      >
        <ReadOnlyBanner pet={pet} />
        <FormTextField
          name="title"
          label={t('healthRecords.findings.title')}
          placeholder={t('healthRecords.findings.titlePlaceholder')}
        />
        <FormDateField name="date" label={t('healthRecords.date')} maxDate={getToday()} />
        <FormTextField
          name="note"
          label={t('healthRecords.findings.note')}
          placeholder={t('healthRecords.findings.notePlaceholder')}
          multiline
          isOptional
        />
        <FindingFilesField savedAttachmentIds={finding?.attachmentIds ?? []} />
      </Screen>
    </FormikProvider>
  );
}
