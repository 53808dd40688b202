import type { ReactElement } from 'react';

import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { useFormField } from './useFormField';

interface FormSegmentedControlProps<Value> extends Omit<SegmentedControlProps<Value>, 'value' | 'onChange' | 'error'> {
  name: string;
}

export function FormSegmentedControl<Value>({ name, ...controlProps }: FormSegmentedControlProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value>(name);
  return <SegmentedControl {...controlProps} value={value} error={error} onChange={setValue} />;
}
