import type { MascotMood } from '@/components';
import type { Caution } from '@/domain/verdict';

import type { VerdictDescription } from './describeVerdict';

export function selectMascotMood(
  level: VerdictDescription['level'],
  cautions: Caution[],
  isOutsideDiet: boolean,
): MascotMood {
  if (level === 'red' || cautions.some(({ kind }) => kind === 'toxicIngredient')) return 'worried';
  if (level !== 'green') return 'searching';
  return cautions.length > 0 || isOutsideDiet ? 'idle' : 'happy';
}
