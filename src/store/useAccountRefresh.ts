import { useEffect } from 'react';

import { addForegroundListener, addReconnectListener } from '@/services/appLifecycle';

import { useGetAccountQuery } from './accountApi';

/** Updates the cached account at launch, on foreground, on reconnect and when the `account` tag is invalidated. */
export function useAccountRefresh(): void {
  const { refetch } = useGetAccountQuery();
  useEffect(() => addForegroundListener(refetch), [refetch]);
  useEffect(() => addReconnectListener(refetch), [refetch]);
}
