import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Section, useConfirm, useMutationFeedback } from '@/components';
import { useRenewInviteMutation } from '@/store/householdApi';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { InviteCode } from './InviteCode';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';
import { getInviteStatus } from '../utils/invites';

interface InviteSectionProps extends HouseholdSectionProps {
  currentTime: number;
}

export function InviteSection({ household, isCreator, isOffline, currentTime }: InviteSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const [renewInvite] = useRenewInviteMutation();
  const status = getInviteStatus(household, currentTime);
  const name = household.members.find((member) => member.id === household.creatorId)?.displayName;

  async function confirmRenewal(): Promise<void> {
    const isConfirmed =
      status === 'expired' ||
      (await confirm({
        title: t('household.renew.title'),
        message: t('household.renew.message'),
        confirmLabel: t('household.renew.confirm'),
      }));
    if (isConfirmed) await reportMutation(renewInvite(household.id), { message: t('household.renew.done') });
  }

  const renewAction =
    isCreator && !isOffline
      ? { icon: RefreshCw, label: t('household.renew.action'), onPress: confirmRenewal }
      : undefined;
  const paywallAction = {
    label: t('household.suspended.action'),
    onPress: () => navigation.navigate('Paywall', { reason: 'household' }),
  };

  switch (status) {
    case 'suspended':
      return (
        <Banner
          icon={Lock}
          tone="warning"
          title={t('household.suspended.title')}
          message={isCreator ? t('household.suspended.creatorMessage') : t('household.suspended.message', { name })}
          action={isCreator ? paywallAction : undefined}
        />
      );
    case 'full':
      return <Banner icon={UsersRound} title={t('household.full.title')} message={t('household.full.message')} />;
    case 'expired':
      return (
        <Banner
          icon={Hourglass}
          title={t('household.expired.title')}
          message={isCreator ? t('household.expired.creatorMessage') : t('household.expired.message', { name })}
          action={renewAction}
        />
      );
    case 'valid':
      return (
        <Section title={t('household.invite.title')} action={renewAction}>
          <Card>
            <InviteCode household={household} />
          </Card>
        </Section>
      );
  }
}
