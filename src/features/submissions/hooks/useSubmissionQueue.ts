import { useEffect } from 'react';

import { addResumeListener } from '@/services/appLifecycle';
import { useSyncSubmissionsQuery } from '@/store/submissionsApi';

/** Sends queued submissions and fetches decisions at launch, on foreground and on reconnect. */
export function useSubmissionQueue(): void {
  const { refetch } = useSyncSubmissionsQuery();
  useEffect(() => addResumeListener(refetch), [refetch]);
}
