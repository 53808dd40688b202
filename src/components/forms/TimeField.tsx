import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalTime } from '@/domain/records';
import { formatDisplayTime } from '@/i18n/format';

import { DateTimePicker } from './DateTimePicker';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '08:00';

interface TimeFieldProps extends FieldProps {
  value: LocalTime | null;
  onChange: (value: LocalTime) => void;
  /** Adds a clear button while the field has a value. */
  onClear?: () => void;
  isDisabled?: boolean;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(time: LocalTime): void {
    setIsPickerOpen(false);
    onChange(time);
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={Clock}
        text={value ? formatDisplayTime(value) : null}
        placeholder={t('common.chooseTime')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={fieldProps.label}
          value={value ?? DEFAULT_TIME}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
