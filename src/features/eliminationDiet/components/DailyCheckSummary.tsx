import type { ReactElement } from 'react';

import { AppText, Pill, WrapRow } from '@/components';
import type { DailyCheck } from '@/domain/records';

import { formatCheckLabels } from '../utils/dietLabels';

const SCORE_TONES = ['success', 'neutral', 'warning', 'error'] as const;
const APPETITE_TONES = { normal: 'success', reduced: 'warning', none: 'error' } as const;

export function DailyCheckSummary({ check }: { check: DailyCheck }): ReactElement {
  const labels = formatCheckLabels(check);

  return (
    <>
      <WrapRow>
        <Pill label={labels.itch} tone={SCORE_TONES[check.itch]} />
        <Pill label={labels.stool} tone={SCORE_TONES[check.stool]} />
        <Pill label={labels.appetite} tone={APPETITE_TONES[check.appetite]} />
      </WrapRow>
      {check.note ? (
        <AppText variant="caption" tone="muted">
          {check.note}
        </AppText>
      ) : null}
    </>
  );
}
