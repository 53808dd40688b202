import { createContext, type RefObject } from 'react';

/** Null outside a Sheet. Inside one, `current` turns false when the closing animation starts. */
export const SheetOpenContext = createContext<RefObject<boolean> | null>(null);
