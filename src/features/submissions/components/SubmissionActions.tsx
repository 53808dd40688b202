import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, useConfirm, useToast } from '@/components';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { isUnsent, type Submission } from '@/services/database/submissions';
import { useDiscardSubmissionMutation } from '@/store/submissionsApi';

/** Renders nothing for a pending or approved submission. */
export function SubmissionActions({ submission }: { submission: Submission }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [discardSubmission] = useDiscardSubmissionMutation();

  function openForm(): void {
    navigation.navigate('ProductSubmission', { submissionId: submission.id });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('submissions.list.deleteTitle', { name: submission.name }),
      message: t('submissions.list.deleteMessage'),
      confirmLabel: t('submissions.list.deleteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { data: isDeleted, error } = await discardSubmission(submission.id);
    if (error) showToast({ tone: 'error', message: getErrorMessage(error) });
    else if (isDeleted) showToast({ message: t('submissions.list.deleted') });
    else showToast({ tone: 'neutral', message: t('submissions.list.sentMeanwhile') });
  }

  if (submission.status === 'rejected') {
    return (
      <Button variant="tonal" size="compact" icon={Pencil} label={t('submissions.list.correct')} onPress={openForm} />
    );
  }
  if (!isUnsent(submission)) return null;
  return (
    <ButtonRow>
      <Button variant="secondary" size="compact" icon={Pencil} label={t('common.edit')} onPress={openForm} />
      <Button variant="secondary" size="compact" icon={Trash} label={t('common.delete')} onPress={confirmDeletion} />
    </ButtonRow>
  );
}
