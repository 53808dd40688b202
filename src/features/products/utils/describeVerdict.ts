import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Hit, Verdict } from '@/domain/verdict';
import { i18n } from '@/i18n';
import { formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import { formatList } from '@/i18n/format';
import type { PetProfile } from '@/services/database/pets';
import type { Tone, verdictColors } from '@/theme';

const MAX_NAMED_ALLERGEN_COUNT = 3;

type VerdictLevel = keyof typeof verdictColors;

export interface VerdictDescription {
  level: VerdictLevel;
  icon: LucideIcon;
  tone: Tone;
  /** Two or three words: "Not for Mila". */
  label: string;
  /** One line: "Contains chicken". */
  title: string;
}

export const LEVEL_STYLES: Record<VerdictLevel, { icon: LucideIcon; tone: Tone }> = {
  red: { icon: OctagonX, tone: 'error' },
  orange: { icon: TriangleAlert, tone: 'warning' },
  green: { icon: Check, tone: 'success' },
  grey: { icon: CircleQuestionMark, tone: 'neutral' },
};

/** Returns the allergens of `hits` for the middle of a sentence: "chicken, beef and 2 more". */
export function formatHitAllergens(hits: Hit[]): string {
  const labels = [...new Set(hits.map((hit) => formatInlineLabel(formatAllergy(hit.allergy))))];
  if (labels.length <= MAX_NAMED_ALLERGEN_COUNT) return formatList(labels);
  const namedLabels = labels.slice(0, MAX_NAMED_ALLERGEN_COUNT - 1);
  return formatList([...namedLabels, i18n.t('products.more', { count: labels.length - namedLabels.length })]);
}

/** Without a pet, or for a pet without allergies, nothing was compared, so the description is never green. */
export function describeVerdict(
  verdict: Verdict,
  pet: Pick<PetProfile, 'name' | 'allergies'> | undefined,
): VerdictDescription {
  function createDescription(
    level: VerdictLevel,
    key: Verdict['color'] | 'noPet' | 'noAllergies' | 'noIngredients',
    hits: Hit[] = [],
  ): VerdictDescription {
    const values = { name: pet?.name, allergens: formatHitAllergens(hits) };
    return {
      level,
      ...LEVEL_STYLES[level],
      label: i18n.t(`products.verdict.${key}.label`, values),
      title: i18n.t(`products.verdict.${key}.title`, values),
    };
  }

  if (!pet) return createDescription('grey', 'noPet');
  if (pet.allergies.length === 0) return createDescription('grey', 'noAllergies');
  if (verdict.color === 'unknown') {
    return createDescription('grey', verdict.unknownReason === 'empty' ? 'noIngredients' : 'unknown');
  }
  const decisiveHits = verdict.hits.filter((hit) => verdict.color !== 'red' || hit.kind === 'match');
  return createDescription(verdict.color, verdict.color, decisiveHits);
}
