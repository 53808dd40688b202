import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSegmentedControl, FormTextField } from '@/components';

const SPECIES_OPTIONS = ['dog', 'cat', 'both'] as const;

export function ProductFields(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField name="name" label={t('submissions.form.name')} autoCapitalize="words" autoCorrect={false} />
      <FormTextField
        name="brand"
        label={t('submissions.form.brand')}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
      <FormSegmentedControl
        name="species"
        label={t('submissions.form.species')}
        options={SPECIES_OPTIONS.map((value) => ({ value, label: t(`submissions.species.${value}`) }))}
      />
    </>
  );
}
