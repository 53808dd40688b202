import { getErrorMessage } from '@/services/api/getErrorMessage';

import type { ToastOptions } from './overlays/Toast';
import { useToast } from './overlays/ToastProvider';

type ReportMutation = (mutation: PromiseLike<{ error?: unknown }>, successToast?: ToastOptions) => Promise<boolean>;

/** Returns `reportMutation`, which awaits a mutation, shows its outcome as a toast and resolves to true on success. */
export function useMutationFeedback(formatError = getErrorMessage): ReportMutation {
  const showToast = useToast();

  return async function reportMutation(mutation, successToast) {
    const { error } = await mutation;
    if (error) showToast({ message: formatError(error), tone: 'error' });
    else if (successToast) showToast(successToast);
    return !error;
  };
}
