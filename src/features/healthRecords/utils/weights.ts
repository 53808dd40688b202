import { formatDisplayNumber } from '@/i18n/format';
import type { Preferences } from '@/store/preferencesSlice';

export type WeightUnit = Preferences['weightUnit'];

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const GRAMS_PER_KG = 1000;
const WEIGHT_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)\s*(?:(kg|lb)s?)?$/;

export function convertFromKg(kg: number, unit: WeightUnit): number {
  return kg / KG_PER_UNIT[unit];
}

/** Returns "4.2 kg" or "9.26 lb". */
export function formatWeight(kg: number, unit: WeightUnit): string {
  return `${formatDisplayNumber(convertFromKg(kg, unit))} ${unit}`;
}

/** Returns "+0.2 kg", "−0.2 kg" or "±0 kg". */
export function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  const amount = formatWeight(Math.abs(changeKg), unit);
  if (amount === formatWeight(0, unit)) return `±${amount}`;
  return changeKg > 0 ? `+${amount}` : `−${amount}`;
}

/** Returns kilograms, to the gram, or null if `text` is no weight. A typed unit overrides `defaultUnit`. */
export function parseWeight(text: string, defaultUnit: WeightUnit): number | null {
  const [, amount, unit = defaultUnit] = WEIGHT_PATTERN.exec(text.trim().toLowerCase()) ?? [];
  if (!amount) return null;
  const kg = Number(amount.replace(',', '.')) * KG_PER_UNIT[unit as WeightUnit];
  return Math.round(kg * GRAMS_PER_KG) / GRAMS_PER_KG;
}
