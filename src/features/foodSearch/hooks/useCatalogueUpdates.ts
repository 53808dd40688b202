import { useEffect } from 'react';

import { addForegroundListener, addReconnectListener } from '@/services/appLifecycle';
import { requestCatalogueUpdate, useUpdateCatalogueQuery } from '@/store/catalogueApi';
import { useAppDispatch } from '@/store/hooks';

/** Updates the offline catalogue at launch, on foreground and on reconnect. */
export function useCatalogueUpdates(): void {
  const dispatch = useAppDispatch();
  useUpdateCatalogueQuery(undefined, { selectFromResult: () => ({}) });
  useEffect(() => addForegroundListener(() => dispatch(requestCatalogueUpdate())), [dispatch]);
  useEffect(() => addReconnectListener(() => dispatch(requestCatalogueUpdate())), [dispatch]);
}
