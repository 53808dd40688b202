import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, FormTextField, useFormField, WrapRow } from '@/components';

const COMMON_SYMPTOMS = ['itching', 'vomiting', 'softStool', 'diarrhoea', 'redEars', 'pawLicking'] as const;

export function SymptomsField(): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useFormField<string>('symptoms');
  const unusedLabels = COMMON_SYMPTOMS.map((symptom) => t(`diary.symptoms.${symptom}`)).filter(
    (label) => !value.toLowerCase().includes(label.toLowerCase()),
  );

  return (
    <>
      <FormTextField
        name="symptoms"
        label={t('diary.editor.symptoms')}
        placeholder={t('diary.editor.symptomsPlaceholder')}
        multiline
        style={styles.input}
        isOptional
      />
      <WrapRow>
        {unusedLabels.map((label) => (
          <Chip
            key={label}
            icon={Plus}
            label={label}
            onPress={() => setValue([value.trim(), label].filter(Boolean).join(', '))}
          />
        ))}
      </WrapRow>
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 72 },
});
