import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getToday } from '@/domain/dates';
import type { LocalDate } from '@/domain/records';
import { formatDisplayDate } from '@/i18n/format';

import { DateTimePicker } from './DateTimePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  onChange: (value: LocalDate) => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  placeholder?: string;
  isDisabled?: boolean;
}

function clampDate(date: LocalDate, minDate?: LocalDate, maxDate?: LocalDate): LocalDate {
  if (minDate && date < minDate) {
    return minDate;
  }
  return maxDate && date > maxDate ? maxDate : date;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(date: LocalDate): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        text={value ? formatDisplayDate(value) : null}
        placeholder={placeholder ?? t('common.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={fieldProps.label}
          value={clampDate(value ?? getToday(), minDate, maxDate)}
          minDate={minDate}
          maxDate={maxDate}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
