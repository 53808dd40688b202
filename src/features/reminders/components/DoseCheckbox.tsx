import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components';
import { radii, sizes, useAppTheme } from '@/theme';

import { useDoseToggle } from '../hooks/useDoseToggle';
import { formatOccurrenceTime } from '../utils/formatSchedule';
import type { Occurrence } from '../utils/listDayOccurrences';

export function DoseCheckbox({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const toggleDose = useDoseToggle(occurrence);
  const { reminder, pet, scheduledAt, dose } = occurrence;
  const colorStyle = dose
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.outline };

  return (
    <Touchable
      role="checkbox"
      aria-checked={dose !== undefined}
      aria-label={t('reminders.dose.checkbox', {
        title: reminder.title,
        name: pet.name,
        time: formatOccurrenceTime(scheduledAt),
      })}
      onPress={toggleDose}
      style={styles.target}
    >
      <View style={[styles.circle, colorStyle]}>
        {dose && <Check size={18} color={colors.surface} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, height: sizes.row, alignItems: 'flex-end', justifyContent: 'center' },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
