import { useToast } from '@/components';

import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';

type ReportChange = (mutation: PromiseLike<{ error?: unknown }>, successMessage: string) => Promise<void>;

/** Returns `reportChange`, which shows a mutation's outcome as a toast and words the household's error codes. */
export function useHouseholdFeedback(): ReportChange {
  const showToast = useToast();

  return async function reportChange(mutation, successMessage) {
    const { error } = await mutation;
    showToast(error ? { message: getHouseholdErrorMessage(error), tone: 'error' } : { message: successMessage });
  };
}
