import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, RowGroup, Section, Sheet } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatAllergen, formatAllergy, formatInlineLabel } from '@/i18n/allergens';
import { formatList } from '@/i18n/format';

import { type FlaggedIngredient, HIT_STYLES } from '../utils/flaggedIngredients';
import { formatExcerpt } from '../utils/formatExcerpt';

interface IngredientSheetProps {
  ingredient: FlaggedIngredient;
  petName: string;
  onClose: () => void;
}

/** Explains why an ingredient is highlighted. */
export function IngredientSheet({
  ingredient: { ingredient, source, hits },
  petName,
  onClose,
}: IngredientSheetProps): ReactElement {
  const { t } = useTranslation();
  const causes = [...new Set(hits.map((hit) => hit.cause))];
  const coveredIds = [...new Set(hits.flatMap((hit) => hit.coveredAllergenIds))];
  const sentences = [
    ...causes.map((cause) => t(`products.explanation.causes.${cause}`, { name: petName })),
    source === 'otherText' && t('products.explanation.otherText'),
    hits.some((hit) => hit.isFlavoring) && t('products.notes.flavoring'),
    hits.some((hit) => hit.isHydrolyzed && hit.kind === 'match') && t('products.notes.hydrolyzed'),
  ];

  return (
    <Sheet isVisible title={formatExcerpt(ingredient)} onClose={onClose}>
      <AppText>{sentences.filter(Boolean).join(' ')}</AppText>
      <Section title={t('allergies.profileTitle', { name: petName })}>
        <RowGroup>
          {hits.map(({ allergy, kind }, index) => (
            <ListRow
              key={index}
              {...HIT_STYLES[kind]}
              title={formatAllergy(allergy)}
              subtitle={joinDetails([t(`products.explanation.${kind}`), t(`allergies.statusInline.${allergy.status}`)])}
            />
          ))}
        </RowGroup>
      </Section>
      {coveredIds.length > 0 && (
        <Section title={t('products.explanation.coveredTitle')}>
          <AppText variant="caption" tone="muted">
            {t('products.explanation.covered', {
              allergens: formatList(coveredIds.map((id) => formatInlineLabel(formatAllergen(id)))),
            })}
          </AppText>
        </Section>
      )}
    </Sheet>
  );
}
