import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormDateField, FormSegmentedControl, FormTextField, Section } from '@/components';
import { getToday } from '@/domain/dates';

const SEXES = ['female', 'male', 'unknown'] as const;

export function PetFields({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        name="name"
        label={t('pets.name')}
        autoCapitalize="words"
        autoCorrect={false}
        readOnly={isDisabled}
      />
      <FormSegmentedControl
        name="species"
        label={t('pets.species')}
        isDisabled={isDisabled}
        options={[
          { value: 'dog', label: t('common.species.dog'), icon: Dog },
          { value: 'cat', label: t('common.species.cat'), icon: Cat },
        ]}
      />
      <Section title={t('pets.about')}>
        <FormDateField
          name="birthDate"
          label={t('pets.birthDate')}
          maxDate={getToday()}
          isOptional
          isDisabled={isDisabled}
        />
        <FormSegmentedControl
          name="sex"
          label={t('pets.sex')}
          isDisabled={isDisabled}
          options={SEXES.map((value) => ({ value, label: t(`pets.sexes.${value}`) }))}
        />
        <FormTextField name="breed" label={t('pets.breed')} autoCapitalize="words" isOptional readOnly={isDisabled} />
        <FormTextField
          name="chipNumber"
          label={t('pets.chipNumber')}
          keyboardType="numbers-and-punctuation"
          autoCorrect={false}
          isOptional
          readOnly={isDisabled}
        />
        <FormTextField
          name="notes"
          label={t('pets.notes')}
          hint={t('pets.notesHint')}
          multiline
          isOptional
          readOnly={isDisabled}
        />
      </Section>
      <Section title={t('pets.vet')}>
        <FormTextField
          name="vetName"
          label={t('pets.vetName')}
          autoCapitalize="words"
          isOptional
          readOnly={isDisabled}
        />
        <FormTextField name="vetPhone" label={t('pets.vetPhone')} inputMode="tel" isOptional readOnly={isDisabled} />
      </Section>
    </>
  );
}
