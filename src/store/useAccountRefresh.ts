import { useEffect } from 'react';

import { addResumeListener } from '@/services/appLifecycle';

import { useGetAccountQuery } from './accountApi';

/** Updates the cached account at launch, on foreground, on reconnect and when the `account` tag is invalidated. */
export function useAccountRefresh(): void {
  const { refetch } = useGetAccountQuery();
  useEffect(() => addResumeListener(refetch), [refetch]);
}
