import PawPrint from 'lucide-react-native/icons/paw-print';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components';

const PRO_FEATURES = [
  { name: 'pets', icon: PawPrint },
  { name: 'household', icon: UsersRound },
  { name: 'aiHelp', icon: Sparkles },
] as const;

export function ProFeatureList(): ReactElement {
  const { t } = useTranslation();

  return (
    <RowGroup>
      {PRO_FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`subscription.features.${name}.title`)}
          subtitle={t(`subscription.features.${name}.message`)}
        />
      ))}
    </RowGroup>
  );
}
