import { skipToken } from '@reduxjs/toolkit/query';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PawPrint from 'lucide-react-native/icons/paw-print';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '@/components';
import { groupPetsByScope } from '@/features/household';
import { formatList } from '@/i18n/format';
import { useAccount } from '@/store/hooks';
import { useGetHouseholdQuery } from '@/store/householdApi';
import { usePets } from '@/store/petHooks';

export function DeletionSummary(): ReactElement {
  const { t } = useTranslation();
  const { householdId } = useAccount();
  const { personalPets, sharedPets } = groupPetsByScope(usePets());
  const { currentData: household } = useGetHouseholdQuery(householdId ?? skipToken, {
    refetchOnMountOrArgChange: true,
  });
  // Until the members have loaded, the shared pets are listed as deleted, with the condition for that.
  const hasOtherMembers = (household?.members.length ?? 0) > 1;
  const sharedPetNames = formatList(sharedPets.map((pet) => pet.name));

  return (
    <>
      <Section title={t('account.deletion.deleted')}>
        <RowGroup>
          <ListRow
            icon={UserRound}
            tone="error"
            title={t('account.deletion.account')}
            subtitle={t('account.deletion.accountHint')}
          />
          {personalPets.length > 0 && (
            <ListRow
              icon={PawPrint}
              tone="error"
              title={formatList(personalPets.map((pet) => pet.name))}
              subtitle={t('account.deletion.petsHint')}
            />
          )}
          {sharedPets.length > 0 && !hasOtherMembers && (
            <ListRow
              icon={UsersRound}
              tone="error"
              title={sharedPetNames}
              subtitle={t(household ? 'account.deletion.soleMemberHint' : 'account.deletion.unknownMembersHint')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('account.deletion.kept')}>
        <RowGroup>
          {sharedPets.length > 0 && hasOtherMembers && (
            <ListRow
              icon={UsersRound}
              tone="success"
              title={sharedPetNames}
              subtitle={t('account.deletion.sharedPetsHint')}
            />
          )}
          <ListRow
            icon={PackagePlus}
            tone="success"
            title={t('account.deletion.products')}
            subtitle={t('account.deletion.productsHint')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
