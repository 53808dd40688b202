import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, Pill } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';

import { useSyncSummary } from '../hooks/useSyncSummary';

export function SyncOverview(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { state, label, unsyncedLabel, icon, tone, mood } = useSyncSummary();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handleSync(): Promise<void> {
    setIsSyncing(true);
    await dispatch(runSync());
    setIsSyncing(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <EmptyState
          isCompact
          mood={mood}
          title={t(`sync.states.${state}.title`)}
          message={t(`sync.states.${state}.message`)}
        />
        <Pill icon={icon} tone={tone} label={unsyncedLabel ?? label} />
      </View>
      {state !== 'needsAttention' && (
        <Button
          variant="secondary"
          icon={RefreshCw}
          label={t('sync.syncNow')}
          isLoading={isSyncing}
          onPress={handleSync}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  status: { alignItems: 'center', paddingBottom: spacing.sm },
});
