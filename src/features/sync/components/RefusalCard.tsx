import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, ButtonRow, Card, ListRow, useConfirm, useMutationFeedback } from '@/components';
import { joinDetails } from '@/domain/text';
import type { Refusal } from '@/services/sync/refusals';
import { usePet } from '@/store/petHooks';
import { useDiscardRefusalMutation, useRetryRefusalMutation } from '@/store/syncApi';
import { spacing } from '@/theme';

import { formatDiscardMessage, formatRefusalTitle } from '../utils/formatRefusal';

export function RefusalCard({ refusal }: { refusal: Refusal }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const pet = usePet(refusal.petId ?? undefined);
  const [retryRefusal] = useRetryRefusalMutation();
  const [discardRefusal] = useDiscardRefusalMutation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('sync.discardTitle'),
      message: formatDiscardMessage(refusal),
      confirmLabel: t('sync.discardConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await reportMutation(discardRefusal(refusal), { message: t('sync.discarded') });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CloudAlert}
        tone="warning"
        title={formatRefusalTitle(refusal)}
        subtitle={joinDetails([
          t(`sync.recordTypes.${refusal.type}`),
          refusal.type !== 'pet' && pet?.name,
          refusal.record.deletedAt && t('sync.deletedLocally'),
        ])}
      />
      <AppText style={styles.reason}>{t(`sync.reasons.${refusal.code}`)}</AppText>
      <ButtonRow>
        <Button variant="secondary" size="compact" label={t('sync.discard')} onPress={confirmDiscard} />
        <Button
          variant="tonal"
          size="compact"
          label={t('common.retry')}
          onPress={() => reportMutation(retryRefusal(refusal), { message: t('sync.retrying'), tone: 'neutral' })}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginTop: spacing.md, paddingTop: spacing.sm },
  reason: { paddingBottom: spacing.md },
});
