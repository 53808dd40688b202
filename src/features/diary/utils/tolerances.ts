import type { LucideIcon } from 'lucide-react-native';
import Meh from 'lucide-react-native/icons/face-neutral';
import Frown from 'lucide-react-native/icons/face-slightly-frowning';
import Smile from 'lucide-react-native/icons/face-slightly-smiling';

import { type DiaryEntry, TOLERANCES } from '@/domain/records';
import type { Tone } from '@/theme';

export type Tolerance = DiaryEntry['tolerance'];

/** From best to worst. */

export const TOLERANCE_STYLES: Record<Tolerance, { icon: LucideIcon; tone: Tone }> = {
  good: { icon: Smile, tone: 'success' },
  mild: { icon: Meh, tone: 'warning' },
  bad: { icon: Frown, tone: 'error' },
};

export function findWorstTolerance(entries: DiaryEntry[]): Tolerance | undefined {
  return TOLERANCES.filter((tolerance) => entries.some((entry) => entry.tolerance === tolerance)).at(-1);
}
