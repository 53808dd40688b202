import type { ReactElement, ReactNode } from 'react';

import { SelectionIndicator } from './SelectionIndicator';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

interface CheckboxRowProps {
  title: string;
  subtitle?: string | null;
  trailing?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => unknown;
  isDisabled?: boolean;
}

export function CheckboxRow({ value, onChange, isDisabled, ...rowProps }: CheckboxRowProps): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={value} isDisabled={isDisabled} onPress={() => onChange(!value)}>
      <ListRow {...rowProps} leading={<SelectionIndicator type="checkbox" isSelected={value} />} />
    </Touchable>
  );
}
