import { FormikProvider } from 'formik';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, IconButton, useDiscardGuard } from '@/components';
import type { LocalDate } from '@/domain/records';
import { useToday } from '@/services/useToday';
import { spacing } from '@/theme';

import { DailyCheckFields } from './DailyCheckFields';
import { DailyCheckSheet } from './DailyCheckSheet';
import { DailyCheckSummary } from './DailyCheckSummary';
import type { DietProps } from './DietProps';
import { useDailyCheckForm } from '../hooks/useDailyCheckForm';

export function TodayCheckCard({ pet, diet }: DietProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [editedDate, setEditedDate] = useState<LocalDate | null>(null);
  const formik = useDailyCheckForm({ plan: diet.plan, date: today });
  useDiscardGuard(formik);
  // Unsaved input stays on screen when sync delivers another phone's check.
  const check = formik.dirty ? undefined : diet.checks.find(({ date }) => date === today);

  return (
    <Card>
      {check ? (
        <>
          <View style={styles.header}>
            <AppText role="heading" variant="section" style={styles.title}>
              {t('eliminationDiet.check.doneTitle')}
            </AppText>
            <IconButton icon={Pencil} label={t('eliminationDiet.check.edit')} onPress={() => setEditedDate(today)} />
          </View>
          <DailyCheckSummary check={check} />
        </>
      ) : (
        <FormikProvider value={formik}>
          <AppText role="heading" variant="section">
            {t('eliminationDiet.check.title', { name: pet.name })}
          </AppText>
          <DailyCheckFields pet={pet} />
        </FormikProvider>
      )}
      {editedDate && <DailyCheckSheet pet={pet} diet={diet} date={editedDate} onClose={() => setEditedDate(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  title: { flex: 1 },
});
