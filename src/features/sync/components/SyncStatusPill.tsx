import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Pill, Touchable } from '@/components';
import { sizes } from '@/theme';

import { useSyncSummary } from '../hooks/useSyncSummary';

/** Opens the sync status. It is tinted only when the user has to act. */
export function SyncStatusPill(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, label, icon, tone } = useSyncSummary();

  return (
    <Touchable
      aria-label={t('sync.pillLabel', { label })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.target}
    >
      <Pill icon={icon} label={label} tone={state === 'needsAttention' ? tone : 'neutral'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget },
});
