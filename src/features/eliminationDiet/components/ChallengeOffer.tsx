import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, RowGroup } from '@/components';
import { formatDisplayDate } from '@/i18n/format';
import { useToday } from '@/services/useToday';
import { spacing } from '@/theme';

import type { DietProps } from './DietProps';
import { StartChallengeSheet } from './StartChallengeSheet';
import { getPlannedEndDate } from '../utils/dietDays';
import { CHALLENGE_CHECK_COUNT, isChallengeOffered, listWaitReasons } from '../utils/dietRules';

export function ChallengeOffer({ pet, diet }: DietProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isChallengeOffered(diet.checks)) {
    return (
      <RowGroup>
        <ListRow
          icon={Hourglass}
          tone="neutral"
          title={t('eliminationDiet.offer.lockedTitle')}
          subtitle={t('eliminationDiet.offer.lockedMessage', { checkCount: CHALLENGE_CHECK_COUNT })}
        />
      </RowGroup>
    );
  }

  const date = formatDisplayDate(getPlannedEndDate(diet.plan));
  const waitAdvice = listWaitReasons(diet, today).map((reason) => t(`eliminationDiet.offer.${reason}`, { date }));
  const shouldWait = waitAdvice.length > 0;

  return (
    <Card style={styles.card}>
      {shouldWait ? (
        <ListRow
          icon={Hourglass}
          tone="warning"
          title={t('eliminationDiet.offer.waitTitle')}
          subtitle={waitAdvice.join(' ')}
        />
      ) : (
        <ListRow
          icon={FlaskConical}
          tone="success"
          title={t('eliminationDiet.offer.readyTitle')}
          subtitle={t('eliminationDiet.offer.readyMessage')}
        />
      )}
      <Button
        variant={shouldWait ? 'secondary' : 'tonal'}
        label={t('eliminationDiet.offer.start')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StartChallengeSheet pet={pet} diet={diet} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
