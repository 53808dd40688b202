import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow, useConfirm, useMutationFeedback } from '@/components';
import { useExportAccountDataMutation } from '@/store/accountDataApi';
import { useAccount } from '@/store/hooks';
import { useSyncStatus } from '@/store/syncHooks';
import { useAppTheme } from '@/theme';

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const account = useAccount();
  const { isPullComplete } = useSyncStatus();
  const [exportAccountData, { isLoading }] = useExportAccountDataMutation();

  async function handleExport(): Promise<void> {
    const isConfirmed =
      isPullComplete ||
      (await confirm({
        title: t('account.export.incompleteTitle'),
        message: t('account.export.incompleteMessage'),
        confirmLabel: t('account.export.incompleteConfirm'),
      }));
    if (isConfirmed) await reportMutation(exportAccountData(account));
  }

  return (
    <ListRow
      icon={Download}
      title={t('account.export.action')}
      subtitle={t('account.export.hint')}
      trailing={isLoading && <ActivityIndicator color={colors.primary} />}
      hasChevron={false}
      onPress={handleExport}
    />
  );
}
