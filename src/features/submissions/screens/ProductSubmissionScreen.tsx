import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';

import { ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { useFindEditedSubmissionQuery } from '@/store/submissionsApi';
import type { ScreenProps } from '@/types/navigation';

import { SubmissionForm } from '../components/SubmissionForm';

export function ProductSubmissionScreen({ route }: ScreenProps<'ProductSubmission'>): ReactElement {
  const { submissionId } = route.params;
  const { currentData: previous, error, refetch } = useFindEditedSubmissionQuery(submissionId ?? skipToken);

  if (submissionId && previous === undefined) {
    return (
      <Screen header={<NavigationHeader />}>
        {error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  return <SubmissionForm params={route.params} previous={previous ?? null} />;
}
