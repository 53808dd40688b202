import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import { ListRow, OptionSheet, type SheetOption } from '@/components';

interface PreferenceRowProps<Value> {
  icon: LucideIcon;
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onSelect: (value: Value) => unknown;
}

/** A row that shows the current choice and opens a sheet with the others. */
export function PreferenceRow<Value extends string>({ icon, ...sheetProps }: PreferenceRowProps<Value>): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { title, options, value } = sheetProps;

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        trailing={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet {...sheetProps} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
