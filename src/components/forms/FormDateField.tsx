import type { ReactElement } from 'react';

import type { LocalDate } from '@/domain/records';

import { DateField, type DateFieldProps } from './DateField';
import { useFormField } from './useFormField';

interface FormDateFieldProps extends Omit<DateFieldProps, 'value' | 'onChange' | 'onClear' | 'error'> {
  name: string;
  /** Adds a button that sets the value to null. Defaults to `isOptional`. */
  isClearable?: boolean;
}

export function FormDateField({
  name,
  isOptional,
  isClearable = isOptional,
  ...fieldProps
}: FormDateFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<LocalDate | null>(name);

  return (
    <DateField
      {...fieldProps}
      isOptional={isOptional}
      value={value}
      error={error}
      onChange={setValue}
      onClear={isClearable ? () => setValue(null) : undefined}
    />
  );
}
