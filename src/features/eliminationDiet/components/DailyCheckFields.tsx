import { useFormikContext } from 'formik';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, FormSegmentedControl, FormTextField, IconButton } from '@/components';
import type { Pet } from '@/domain/records';
import { spacing } from '@/theme';

import { NotEatingBanner } from './NotEatingBanner';
import type { DailyCheckValues } from '../hooks/useDailyCheckForm';
import { formatScore } from '../utils/dietLabels';
import { SCORE_NAMES, SCORES } from '../utils/dietRules';

const APPETITES = ['normal', 'reduced', 'none'] as const;

export function DailyCheckFields({ pet }: { pet: Pet }): ReactElement {
  const { t } = useTranslation();
  const { values, initialValues, isSubmitting, submitForm } = useFormikContext<DailyCheckValues>();
  const [isNoteVisible, setIsNoteVisible] = useState(values.note !== '');

  return (
    <>
      {SCORE_NAMES.map((name) => {
        const score = values[name];
        return (
          <FormSegmentedControl
            key={name}
            name={name}
            label={t(`eliminationDiet.${name}.label`)}
            hint={score === null ? t(`eliminationDiet.${name}.hint`) : formatScore(name, score, 'description')}
            options={SCORES.map((value) => ({ value, label: formatScore(name, value, 'label') }))}
          />
        );
      })}
      <FormSegmentedControl
        name="appetite"
        label={t('eliminationDiet.appetite.label')}
        options={APPETITES.map((value) => ({ value, label: t(`eliminationDiet.appetite.${value}.label`) }))}
      />
      {values.appetite === 'none' && <NotEatingBanner pet={pet} />}
      {isNoteVisible && (
        <FormTextField
          name="note"
          label={t('eliminationDiet.check.note')}
          autoFocus={initialValues.note === ''}
          multiline
          isOptional
        />
      )}
      <View style={styles.actions}>
        <Button
          label={t('eliminationDiet.check.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
          style={styles.submit}
        />
        {!isNoteVisible && (
          <IconButton
            icon={NotebookPen}
            label={t('eliminationDiet.check.addNote')}
            onPress={() => setIsNoteVisible(true)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  submit: { flex: 1 },
});
