import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import { analyzeFood } from '@/domain/verdict';
import { formatList } from '@/i18n/format';
import { listLostTermLabels } from '@/i18n/lostTerms';

interface VerdictImpactProps {
  submittedText: string;
  /** Empty if the product is new or has no ingredients. */
  currentText: string;
}

/** Points the moderator to what an approval would change in other people's verdicts. */
export function VerdictImpact({ submittedText, currentText }: VerdictImpactProps): ReactElement {
  const { t } = useTranslation();
  const { removedLabels, addedLabels, isUnderstood } = useMemo(
    () => ({
      removedLabels: listLostTermLabels(currentText, submittedText),
      addedLabels: currentText ? listLostTermLabels(submittedText, currentText) : [],
      isUnderstood: analyzeFood({ ingredientsText: submittedText }).unknownReason === null,
    }),
    [currentText, submittedText],
  );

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
