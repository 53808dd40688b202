import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { formatLocalDate, formatLocalTime, parseLocalDate } from '@/domain/dates';
import type { LocalDate, LocalTime } from '@/domain/records';
import { getLocaleTag } from '@/i18n/format';
import { useAppTheme } from '@/theme';

import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';

// No time zone changes its offset on this date, so every wall-clock time exists on it.
const TIME_REFERENCE_DATE = '2021-01-15';

/** A picker is open while it is mounted, and calls either `onConfirm` or `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** A LocalDate in `date` mode and a LocalTime in `time` mode. */
  value: LocalDate | LocalTime;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onConfirm: (value: LocalDate | LocalTime) => void;
  onCancel: () => void;
}

interface NativeOptions {
  mode: DateTimePickerProps['mode'];
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

function toNativeOptions({ mode, value, minDate, maxDate }: DateTimePickerProps): NativeOptions {
  return {
    mode,
    value: parseLocalDate(mode === 'date' ? `${value}T12:00` : `${TIME_REFERENCE_DATE}T${value}`),
    minimumDate: minDate ? parseLocalDate(minDate) : undefined,
    maximumDate: maxDate ? parseLocalDate(`${maxDate}T23:59:59`) : undefined,
  };
}

function formatValue(date: Date, mode: DateTimePickerProps['mode']): LocalDate | LocalTime {
  return mode === 'date' ? formatLocalDate(date) : formatLocalTime(date);
}

function AndroidPickerDialog(props: DateTimePickerProps): null {
  const { mode, onConfirm, onCancel } = props;

  // The declarative component reopens the dialog, and resets its selection, whenever a callback prop changes.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      ...toNativeOptions(props),
      onValueChange: (_event, date) => onConfirm(formatValue(date, mode)),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosPickerSheet(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  const { colors, isDark } = useAppTheme();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <Sheet isVisible title={title} onClose={onCancel} isContentDraggable={false}>
      <DateTimePicker
        {...toNativeOptions({ ...props, value: draftValue })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        // In `time` mode, a locale would override the phone's 24-hour setting.
        locale={mode === 'date' ? getLocaleTag() : undefined}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setDraftValue(formatValue(date, mode))}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(draftValue)} />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidPickerDialog {...props} /> : <IosPickerSheet {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
