import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, Section, useConfirm, useMutationFeedback } from '@/components';
import { getLocalDate } from '@/domain/dates';
import { formatDisplayDate } from '@/i18n/format';
import { useAccount } from '@/store/hooks';
import { type HouseholdMember, useRemoveMemberMutation } from '@/store/householdApi';

import type { HouseholdSectionProps } from './HouseholdSectionProps';
import { UserAvatar } from './UserAvatar';
import { getHouseholdErrorMessage } from '../utils/getHouseholdErrorMessage';
import { MAX_MEMBER_COUNT } from '../utils/invites';

export function MemberSection({ household, isCreator, isOffline }: HouseholdSectionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback(getHouseholdErrorMessage);
  const { id: userId } = useAccount();
  const [removeMember] = useRemoveMemberMutation();

  function formatRole({ id, joinedAt }: HouseholdMember): string {
    if (id === household.creatorId) return t('household.members.creator');
    return t('household.members.joined', { date: formatDisplayDate(getLocalDate(joinedAt)) });
  }

  async function confirmRemoval({ id: memberId, displayName: name }: HouseholdMember): Promise<void> {
    const isConfirmed = await confirm({
      title: t('household.remove.title', { name }),
      message: t('household.remove.message', { name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportMutation(removeMember({ householdId: household.id, memberId }), {
      message: t('household.remove.done', { name }),
    });
  }

  return (
    <Section title={t('household.members.title', { memberCount: household.members.length, max: MAX_MEMBER_COUNT })}>
      <RowGroup>
        {household.members.map((member) => (
          <ListRow
            key={member.id}
            leading={<UserAvatar name={member.displayName} />}
            title={
              member.id === userId ? t('household.members.self', { name: member.displayName }) : member.displayName
            }
            subtitle={formatRole(member)}
            action={
              isCreator &&
              member.id !== userId && (
                <IconButton
                  icon={UserRoundMinus}
                  label={t('household.remove.action', { name: member.displayName })}
                  isDisabled={isOffline}
                  onPress={() => confirmRemoval(member)}
                />
              )
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
