import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

export function SyncButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handleSync(): Promise<void> {
    setIsSyncing(true);
    await dispatch(runSync());
    setIsSyncing(false);
  }

  return <Button icon={RefreshCw} label={t('sync.syncNow')} isLoading={isSyncing} onPress={handleSync} />;
}
