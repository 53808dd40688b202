import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { analyzeFood } from '@/domain/verdict';
import { formatList } from '@/i18n/format';
import { listLostTermLabels } from '@/i18n/lostTerms';
import type { Product } from '@/services/database/products';

interface VerdictImpactProps {
  submittedText: string;
  currentProduct: Pick<Product, 'ingredientsText' | 'otherIngredientsTexts'> | null;
}

/** Points the moderator to what an approval would change in other people's verdicts. */
export function VerdictImpact({ submittedText, currentProduct }: VerdictImpactProps): ReactElement {
  const { t } = useTranslation();
  const { removedLabels, addedLabels, isUnderstood } = useMemo(() => {
    const currentText = currentProduct?.ingredientsText ?? '';
    // An approval also replaces the texts in other languages, whose hits count.
    const replacedTexts = [currentText, ...(currentProduct?.otherIngredientsTexts ?? [])];
    return {
      removedLabels: [...new Set(replacedTexts.flatMap((text) => listLostTermLabels(text, submittedText)))],
      addedLabels: currentText ? listLostTermLabels(submittedText, currentText) : [],
      isUnderstood: analyzeFood({ ingredientsText: submittedText }).unknownReason === null,
    };
  }, [currentProduct, submittedText]);

  return (
    <>
      {removedLabels.length > 0 && (
        <Banner
          tone="warning"
          title={t('moderation.review.removed', { terms: formatList(removedLabels) })}
          message={t('moderation.review.removedHint')}
        />
      )}
      {addedLabels.length > 0 && <Banner message={t('moderation.review.added', { terms: formatList(addedLabels) })} />}
      {!isUnderstood && <Banner tone="neutral" message={t('moderation.review.notUnderstood')} />}
    </>
  );
}
