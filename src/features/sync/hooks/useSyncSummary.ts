import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import type { MascotMood } from '@/components';
import { useIsOnline } from '@/services/appLifecycle';
import type { SyncStatus } from '@/services/sync/syncStatus';
import { useSyncStatus } from '@/store/syncHooks';
import type { Tone } from '@/theme';

interface StateStyle {
  icon: LucideIcon;
  tone: Tone;
  mood: MascotMood;
}

const STATE_STYLES: Record<SyncStatus['state'], StateStyle> = {
  synced: { icon: CloudCheck, tone: 'success', mood: 'happy' },
  waiting: { icon: CloudUpload, tone: 'primary', mood: 'searching' },
  offline: { icon: CloudOff, tone: 'neutral', mood: 'sleepy' },
  needsAttention: { icon: CloudAlert, tone: 'warning', mood: 'worried' },
};

interface SyncSummary extends StateStyle {
  state: SyncStatus['state'];
  label: string;
  /** "3 changes only on this phone", or null if the server has everything. */
  unsyncedLabel: string | null;
}

export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  // Sync learns of a lost connection only on its next run.
  const state = isOnline || status.state === 'needsAttention' ? status.state : 'offline';

  return {
    ...STATE_STYLES[state],
    state,
    label: t(`sync.states.${state}.label`),
    unsyncedLabel: status.unsyncedCount > 0 ? t('sync.unsynced', { count: status.unsyncedCount }) : null,
  };
}
