import { formatDisplayNumber } from '@/i18n/format';
import type { Preferences } from '@/store/preferencesSlice';

export type WeightUnit = Preferences['weightUnit'];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return kg / KG_PER_UNIT[unit];
}

/** Returns "4.2 kg" or "9.26 lb". */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${formatDisplayNumber(convertFromKg(kg, unit))} ${unit}`;
}
