import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Pill } from '@/components';
import type { AllergenChoice } from '@/domain/allergenChoices';
import { ALLERGENS, coversAllergen } from '@/domain/allergens';
import { i18n } from '@/i18n';
import { formatAllergen, formatAllergy, formatInlineLabel } from '@/i18n/allergens';

const MEMBER_EXAMPLE_COUNT = 2;

function getSubtitle(allergenId: string | null): string | null {
  if (!allergenId) return i18n.t('allergies.freeTextHint');
  const memberLabels = ALLERGENS.filter(({ id }) => id !== allergenId && coversAllergen(allergenId, id))
    .slice(0, MEMBER_EXAMPLE_COUNT)
    .map(({ id }) => formatInlineLabel(formatAllergen(id)));
  return memberLabels.length > 0 ? i18n.t('allergies.includes', { members: memberLabels.join(', ') }) : null;
}

interface AllergenChoiceRowProps {
  choice: AllergenChoice;
  isAdded: boolean;
  onPress: () => void;
}

export function AllergenChoiceRow({ choice, isAdded, onPress }: AllergenChoiceRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ListRow
      title={choice.freeText ? t('allergies.addFreeText', { text: choice.freeText }) : formatAllergy(choice)}
      subtitle={getSubtitle(choice.allergenId)}
      trailing={isAdded && <Pill tone="primary" icon={Check} label={t('allergies.added')} />}
      onPress={onPress}
    />
  );
}
