import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, ListRow, ProgressRing, RowGroup, Sheet } from '@/components';
import { joinDetails } from '@/domain/text';
import type { QualityScore, QualityTermId } from '@/domain/verdict';
import { formatDisplayNumber } from '@/i18n/format';

import { QUALITY_TONES } from '../utils/qualityTones';

const MAX_SCORE = 100;

function formatPoints(points: number): string {
  return points < 0 ? `−${-points}` : `+${points}`;
}

export function QualityCard({ quality: { score, label, terms, facts } }: { quality: QualityScore }): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t(`products.quality.labels.${label}`);
  const scoreText = t('products.quality.score', { score });
  const adjustments = terms.filter(({ id }) => id !== 'base');

  function formatTerm(id: QualityTermId): string {
    const percentage = formatDisplayNumber(facts.meatPercentage, 1);
    return t(`products.quality.terms.${id}`, { count: facts.vagueEntryCount, percentage });
  }

  function formatSummary(): string {
    const [firstText, ...otherTexts] = adjustments.map(
      ({ id, points }) => `${formatTerm(id)}\u00A0${formatPoints(points)}`,
    );
    if (!firstText) return t('products.quality.noAdjustments');
    return joinDetails([
      firstText,
      otherTexts.length > 1 ? t('products.more', { count: otherTexts.length }) : otherTexts[0],
    ]);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={
            <ProgressRing
              progress={score / MAX_SCORE}
              text={String(score)}
              label={scoreText}
              tone={QUALITY_TONES[label]}
            />
          }
          title={title}
          subtitle={formatSummary()}
          aria-label={`${title}, ${scoreText}`}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet isVisible={isSheetVisible} title={title} onClose={() => setIsSheetVisible(false)}>
        <RowGroup>
          {terms.map(({ id, points }) => (
            <ListRow
              key={id}
              title={formatTerm(id)}
              subtitle={t(`products.quality.hints.${id}`)}
              trailing={
                id === 'base' ? (
                  <AppText variant="section">{points}</AppText>
                ) : (
                  <AppText variant="section" tone={points < 0 ? 'error' : 'success'}>
                    {formatPoints(points)}
                  </AppText>
                )
              }
            />
          ))}
          <ListRow title={t('products.quality.total')} trailing={<AppText variant="section">{scoreText}</AppText>} />
        </RowGroup>
        <AppText variant="caption" tone="muted">
          {t('products.quality.explanation')}
        </AppText>
      </Sheet>
    </>
  );
}
