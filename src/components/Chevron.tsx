import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { useAppTheme } from '@/theme';

/** Marks a row or card that opens another screen. */
export function Chevron(): ReactElement {
  const { colors } = useAppTheme();
  return <ChevronRight size={18} color={colors.onSurfaceVariant} />;
}
