import type { ReactElement } from 'react';

import { Sheet, type SheetProps } from './Sheet';
import { SelectionIndicator } from '../forms/SelectionIndicator';
import { ListRow, type RowContent } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { Touchable } from '../Touchable';

export interface SheetOption<Value> extends Omit<RowContent, 'title'> {
  value: Value;
  label: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  /** The current choice, or null for none. Omit it for an action menu. */
  value?: Value | null;
  /** Called after `onClose`. */
  onSelect: (value: Value) => unknown;
}

/** A short choice or an action menu. */
export function OptionSheet<Value extends string | number>({
  options,
  value: selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isChoice = selectedValue !== undefined;

  function handleSelect(value: Value): void {
    sheetProps.onClose();
    onSelect(value);
  }

  return (
    <Sheet {...sheetProps}>
      <RowGroup>
        {options.map(({ value, label, isDisabled, ...rowProps }) => (
          <Touchable
            key={value}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            isDisabled={isDisabled}
            onPress={() => handleSelect(value)}
          >
            <ListRow
              {...rowProps}
              title={label}
              trailing={isChoice && <SelectionIndicator type="radio" isSelected={value === selectedValue} />}
            />
          </Touchable>
        ))}
      </RowGroup>
    </Sheet>
  );
}
