import { FormikProvider } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Banner,
  FormDateField,
  FormSegmentedControl,
  FormSubmitButton,
  FormTextField,
  IconButton,
  NavigationHeader,
  Screen,
  TimeField,
} from '@/components';
import { TOLERANCES } from '@/domain/records';
import { hasCurrentDietStatus, isEliminationDate, TrialFoodNotice, useRunningDiet } from '@/features/eliminationDiet';
import { ReadOnlyBanner } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';
import { useToday } from '@/services/useToday';
import { spacing } from '@/theme';

import { FoodField } from './FoodField';
import { SymptomsField } from './SymptomsField';
import { useEntryEditor } from '../hooks/useEntryEditor';
import type { EntryDraft } from '../utils/entryForm';
import { TOLERANCE_STYLES } from '../utils/tolerances';

/** Keeps `date` above the server's minimum year, 1970, in every time zone. */
const MIN_DATE = '2000-01-01';

interface EntryFormProps {
  pet: PetProfile;
  entry: EntryDraft;
  isNew: boolean;
}

export function EntryForm({ pet, entry, isNew }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const diet = useRunningDiet(pet.id);
  const { formik, removeEntry } = useEntryEditor(entry, pet.name);
  const { date, time, tolerance, symptoms, foodText, productBarcode, personalFoodId } = formik.values;
  const food = { name: foodText.trim(), productBarcode, personalFoodId };
  const canDelete = !isNew && !pet.isReadOnly;

  return (
    <FormikProvider value={formik}>
      <Screen
        header={
          <NavigationHeader
            title={isNew ? t('diary.editor.newTitle', { name: pet.name }) : t('diary.editor.editTitle')}
            action={canDelete && <IconButton icon={Trash} label={t('diary.editor.delete')} onPress={removeEntry} />}
          />
        }
        footer={!pet.isReadOnly && <FormSubmitButton label={t('common.save')} />}
      >
        <ReadOnlyBanner pet={pet} />
        <FoodField pet={pet} />
        {food.name !== '' && hasCurrentDietStatus(diet, food, date) && <TrialFoodNotice pet={pet} food={food} />}
        <FormSegmentedControl
          name="tolerance"
          label={t('diary.editor.tolerance', { name: pet.name })}
          hint={t(`diary.editor.toleranceHints.${tolerance}`)}
          options={TOLERANCES.map((value) => ({
            value,
            label: t(`diary.tolerance.${value}`),
            icon: TOLERANCE_STYLES[value].icon,
          }))}
        />
        {tolerance === 'bad' && isEliminationDate(diet, date) && (
          <Banner tone="warning" title={t('diary.diet.reactionTitle')} message={t('diary.diet.reactionAdvice')} />
        )}
        {(tolerance !== 'good' || symptoms !== '') && <SymptomsField />}
        <FormTextField name="amount" label={t('diary.editor.amount')} suffix="g" inputMode="numeric" isOptional />
        <View style={styles.row}>
          <View style={styles.column}>
            <FormDateField name="date" label={t('diary.editor.date')} minDate={MIN_DATE} maxDate={today} />
          </View>
          <View style={styles.column}>
            <TimeField
              label={t('diary.editor.time')}
              value={time}
              onChange={(value) => void formik.setFieldValue('time', value)}
            />
          </View>
        </View>
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  column: { flexGrow: 1, flexBasis: 150 },
});
