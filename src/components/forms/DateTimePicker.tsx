import { createElement, useContext, type ReactElement } from 'react';

import { DateTimePickerContext } from './DateTimePickerContext';
import type { DateTimePickerProps } from './NativeDateTimePicker';

/** Opens the picker from DateTimePickerContext while mounted. For a trigger other than DateField or TimeField. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  return createElement(useContext(DateTimePickerContext), props);
}
