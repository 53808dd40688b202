import CreditCard from 'lucide-react-native/icons/credit-card';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  NavigationHeader,
  RowGroup,
  Screen,
  Section,
  useConfirm,
  useMutationFeedback,
} from '@/components';
import { usePushBeforeLeaving } from '@/features/household';
import { useManageSubscription } from '@/features/subscription';
import { deleteAccount } from '@/store/accountThunks';
import { useAccount, useAppDispatch } from '@/store/hooks';

import { DeletionSummary } from '../components/DeletionSummary';
import { ExportRow } from '../components/ExportRow';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const manageSubscription = useManageSubscription();
  const pushChanges = usePushBeforeLeaving();
  const { email, householdId, isPro } = useAccount();
  const [isDeleting, setIsDeleting] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('account.deletion.confirmTitle'),
      message: t('account.deletion.confirmMessage', { email }),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    // A household keeps its pets, so their unsent changes are pushed first.
    if (!householdId || (await pushChanges())) {
      await reportMutation(dispatch(deleteAccount()), { message: t('account.deletion.done') });
    }
    setIsDeleting(false);
  }

  return (
    <Screen
      header={<NavigationHeader title={t('account.deletion.title')} />}
      footer={
        <Button
          variant="destructive"
          label={t('account.deletion.action')}
          isLoading={isDeleting}
          onPress={confirmDeletion}
        />
      }
    >
      <Banner
        icon={CreditCard}
        tone={isPro ? 'warning' : 'neutral'}
        title={t('account.deletion.billingTitle')}
        message={t('account.deletion.billingMessage')}
        action={isPro ? { label: t('subscription.manage'), onPress: manageSubscription } : undefined}
      />
      <DeletionSummary />
      <Section title={t('account.deletion.export')}>
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
