import { createContext, type ComponentType } from 'react';

import { NativeDateTimePicker, type DateTimePickerProps } from './NativeDateTimePicker';

/** The picker component that DateField and TimeField open. */
export const DateTimePickerContext = createContext<ComponentType<DateTimePickerProps>>(NativeDateTimePicker);
