import KeyRound from 'lucide-react-native/icons/key-round';
import PawPrint from 'lucide-react-native/icons/paw-print';
import PillIcon from 'lucide-react-native/icons/pill';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListRow, RowGroup } from '@/components';

const FEATURES = [
  { name: 'pets', icon: PawPrint },
  { name: 'doses', icon: PillIcon },
  { name: 'plan', icon: KeyRound },
] as const;

export function HouseholdIntro(): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <EmptyState mood="happy" title={t('household.intro.title')} message={t('household.intro.message')} />
      <RowGroup>
        {FEATURES.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`household.intro.${name}.title`)}
            subtitle={t(`household.intro.${name}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
