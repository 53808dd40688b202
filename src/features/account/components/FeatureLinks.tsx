import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components';
import { useAccount } from '@/store/hooks';

export function FeatureLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { householdId, role } = useAccount();

  return (
    <RowGroup>
      <ListRow
        icon={UsersRound}
        title={t('household.title')}
        subtitle={t(householdId ? 'account.householdMemberHint' : 'account.householdHint')}
        onPress={() => navigation.navigate('Household')}
      />
      <ListRow
        icon={Bookmark}
        title={t('account.savedFoods')}
        subtitle={t('account.savedFoodsHint')}
        onPress={() => navigation.navigate('SavedFoods')}
      />
      <ListRow
        icon={PackagePlus}
        title={t('account.submissions')}
        subtitle={t('account.submissionsHint')}
        onPress={() => navigation.navigate('MySubmissions')}
      />
      {role === 'moderator' && (
        <ListRow
          icon={ClipboardCheck}
          title={t('account.moderation')}
          subtitle={t('account.moderationHint')}
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </RowGroup>
  );
}
