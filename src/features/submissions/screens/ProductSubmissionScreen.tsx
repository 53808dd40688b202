import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { useFindEditedSubmissionQuery } from '@/store/submissionsApi';
import type { ScreenProps } from '@/types/navigation';

import { SubmissionForm } from '../components/SubmissionForm';

export function ProductSubmissionScreen({ navigation, route }: ScreenProps<'ProductSubmission'>): ReactElement {
  const { t } = useTranslation();
  const { submissionId, barcode } = route.params;
  const { currentData: previous, error, refetch } = useFindEditedSubmissionQuery({ submissionId, barcode });

  if (previous === undefined) {
    return (
      <Screen header={<NavigationHeader />}>
        {error ? <ErrorState message={getErrorMessage(error)} onRetry={refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (previous?.status === 'pending') {
    return (
      <Screen header={<NavigationHeader />}>
        <EmptyState
          mood="searching"
          title={t('submissions.status.duplicate.label')}
          message={t('submissions.form.alreadySent', { name: previous.name })}
          action={{ label: t('submissions.form.showSubmissions'), onPress: () => navigation.popTo('MySubmissions') }}
        />
      </Screen>
    );
  }
  return <SubmissionForm params={route.params} previous={previous} />;
}
