import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LargeHeader, ListRow, RowGroup, Screen } from '@/components';
import { SubscriptionSection } from '@/features/subscription';
import { useGetAccountQuery } from '@/store/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';

import { AboutSection } from '../components/AboutSection';
import { AccountCard } from '../components/AccountCard';
import { DataSection } from '../components/DataSection';
import { FeatureLinks } from '../components/FeatureLinks';
import { PreferencesSection } from '../components/PreferencesSection';
import { SignOutRow } from '../components/SignOutRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { refetch: refetchAccount } = useGetAccountQuery();

  return (
    <Screen
      header={<LargeHeader title={t('account.title')} />}
      onRefresh={() => Promise.all([refetchAccount(), dispatch(runSync())])}
    >
      <AccountCard />
      <FeatureLinks />
      <SubscriptionSection />
      <PreferencesSection />
      <DataSection />
      <AboutSection />
      <RowGroup>
        <SignOutRow />
        <ListRow
          icon={Trash}
          title={t('account.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroup>
    </Screen>
  );
}
