import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components';
import type { Caution } from '@/domain/verdict';
import { formatList } from '@/i18n/format';

export function CautionList({ cautions }: { cautions: Caution[] }): ReactElement {
  const { t } = useTranslation();
  const toxins = cautions.filter((caution) => caution.kind === 'toxicIngredient');
  const foodSpecies = cautions.find((caution) => caution.kind === 'otherSpecies')?.foodSpecies;

  return (
    <>
      {toxins.length > 0 && (
        <Banner
          tone="error"
          icon={ShieldAlert}
          title={t('products.cautions.toxinTitle', {
            toxins: formatList(toxins.map(({ toxinId }) => t(`products.cautions.toxins.${toxinId}`))),
          })}
          message={t('products.cautions.toxinMessage', { count: toxins.length })}
        />
      )}
      {foodSpecies && (
        <Banner
          tone="warning"
          icon={foodSpecies === 'cat' ? Cat : Dog}
          title={t(`products.cautions.${foodSpecies}.title`)}
          message={t(`products.cautions.${foodSpecies}.message`)}
        />
      )}
    </>
  );
}
