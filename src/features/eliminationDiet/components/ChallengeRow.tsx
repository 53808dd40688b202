import Check from 'lucide-react-native/icons/check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactElement } from 'react';

import { ListRow } from '@/components';
import type { Challenge } from '@/domain/records';
import { joinDetails } from '@/domain/text';
import { formatAllergen } from '@/i18n/allergens';

import { formatChallengeOutcome, formatDateRange } from '../utils/dietLabels';

const OUTCOME_ICONS = {
  reacted: { icon: OctagonX, tone: 'error' },
  tolerated: { icon: Check, tone: 'success' },
  none: { icon: FlaskConical, tone: 'primary' },
} as const;

export function ChallengeRow({ challenge, onPress }: { challenge: Challenge; onPress?: () => void }): ReactElement {
  return (
    <ListRow
      {...OUTCOME_ICONS[challenge.outcome ?? 'none']}
      title={joinDetails([formatAllergen(challenge.allergenId), formatChallengeOutcome(challenge)])}
      subtitle={formatDateRange(challenge.startDate, challenge.endDate)}
      onPress={onPress}
    />
  );
}
