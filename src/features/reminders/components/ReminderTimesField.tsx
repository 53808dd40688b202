import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DateTimePicker, Field, SegmentedControl, TimeField, useFormField } from '@/components';
import { MAX_ADDITIONAL_TIME_COUNT } from '@/domain/limits';
import type { LocalTime } from '@/domain/records';
import { spacing } from '@/theme';

import { spreadTimes } from '../utils/reminderForm';

const TIME_COUNTS = [1, 2, 3, 4];
const SUGGESTED_TIME = '12:00';

export function ReminderTimesField({ isMedication }: { isMedication: boolean }): ReactElement {
  const { t } = useTranslation();
  const { value: times, error, setValue } = useFormField<LocalTime[]>('times');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setTimeCount(timeCount: number): void {
    if (timeCount !== times.length) setValue(spreadTimes(times[0] ?? SUGGESTED_TIME, timeCount));
  }

  function addTime(time: LocalTime): void {
    setIsPickerOpen(false);
    setValue([...times, time]);
  }

  function replaceTime(replacedIndex: number, newTime: LocalTime): void {
    setValue(times.map((time, index) => (index === replacedIndex ? newTime : time)));
  }

  function removeTime(removedIndex: number): void {
    setValue(times.filter((_time, index) => index !== removedIndex));
  }

  return (
    <>
      {isMedication && (
        <SegmentedControl
          label={t('reminders.editor.timeCount')}
          options={TIME_COUNTS.map((value) => ({ value, label: `${value}×` }))}
          value={times.length}
          onChange={setTimeCount}
        />
      )}
      <Field label={t('reminders.editor.times')} error={error}>
        <View style={styles.grid}>
          {times.map((time, index) => (
            <View key={index} style={styles.cell}>
              <TimeField
                label={t('reminders.editor.timeNumber', { number: index + 1 })}
                isLabelHidden
                value={time}
                onChange={(newTime) => replaceTime(index, newTime)}
                onClear={times.length > 1 ? () => removeTime(index) : undefined}
              />
            </View>
          ))}
        </View>
      </Field>
      {isMedication && times.length >= TIME_COUNTS.length && times.length <= MAX_ADDITIONAL_TIME_COUNT && (
        <Button
          variant="tonal"
          size="compact"
          icon={Plus}
          label={t('reminders.editor.addTime')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('reminders.editor.addTime')}
          value={SUGGESTED_TIME}
          onConfirm={addTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 168 },
});
