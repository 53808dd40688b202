import { useEffect } from 'react';

import { addResumeListener, useIsOnline } from '@/services/appLifecycle';
import { requestCatalogueUpdate, useUpdateCatalogueQuery } from '@/store/catalogueApi';
import { useAppDispatch } from '@/store/hooks';

const RETRY_DELAY_MS = 60_000;

/** Updates the offline catalogue at launch, on foreground and on reconnect, and retries a failed update. */
export function useCatalogueUpdates(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { hasFailed } = useUpdateCatalogueQuery(undefined, {
    selectFromResult: ({ isError }) => ({ hasFailed: isError }),
  });

  useEffect(() => {
    if (!hasFailed || !isOnline) return;
    const timer = setTimeout(() => dispatch(requestCatalogueUpdate()), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, hasFailed, isOnline]);
  useEffect(() => addResumeListener(() => dispatch(requestCatalogueUpdate())), [dispatch]);
}
