import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, useConfirm, useMutationFeedback, useToast } from '@/components';
import { formatList } from '@/i18n/format';
import { getErrorMessage } from '@/services/api/getErrorMessage';
import { type UnsentCounts, useLazyCountUnsentDataQuery } from '@/store/accountDataApi';
import { signOut } from '@/store/accountThunks';
import { useAppDispatch } from '@/store/hooks';
import { useAppTheme } from '@/theme';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportMutation = useMutationFeedback();
  const [countUnsentData] = useLazyCountUnsentDataQuery();
  const [isSigningOut, setIsSigningOut] = useState(false);

  function confirmSignOut({ changeCount, submissionCount }: UnsentCounts): Promise<boolean> {
    const unsentItems: string[] = [];
    if (changeCount > 0) unsentItems.push(t('account.signOut.changes', { count: changeCount }));
    if (submissionCount > 0) unsentItems.push(t('account.signOut.submissions', { count: submissionCount }));
    if (unsentItems.length === 0) {
      return confirm({
        title: t('account.signOut.title'),
        message: t('account.signOut.message'),
        confirmLabel: t('account.signOut.action'),
      });
    }
    return confirm({
      title: t('account.signOut.unsentTitle'),
      message: t('account.signOut.unsentMessage', { items: formatList(unsentItems) }),
      confirmLabel: t('account.signOut.unsentConfirm'),
      cancelLabel: t('account.signOut.unsentCancel'),
      isDestructive: true,
    });
  }

  async function handleSignOut(): Promise<void> {
    const { data: unsentCounts, error } = await countUnsentData();
    if (error || !unsentCounts) return showToast({ message: getErrorMessage(error), tone: 'error' });
    if (!(await confirmSignOut(unsentCounts))) return;
    setIsSigningOut(true);
    await reportMutation(dispatch(signOut()));
  }

  return (
    <ListRow
      icon={LogOut}
      tone="neutral"
      title={t('account.signOut.action')}
      trailing={isSigningOut && <ActivityIndicator color={colors.primary} />}
      hasChevron={false}
      onPress={handleSignOut}
    />
  );
}
