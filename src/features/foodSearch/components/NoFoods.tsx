import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ButtonAction, EmptyState, ErrorState, LoadingState } from '@/components';
import type { Pet } from '@/domain/records';

import type { FoodSearch } from '../hooks/useFoodSearch';

interface NoFoodsProps {
  search: FoodSearch;
  pet: Pet;
  hasSearchText: boolean;
  checkListAction: ButtonAction;
}

/** Says why the list has no food. */
export function NoFoods({ search, pet, hasSearchText, checkListAction }: NoFoodsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogueState } = search;
  if (search.isError) return <ErrorState isCompact onRetry={search.refresh} />;
  if (catalogueState === 'preparing') return <LoadingState message={t('foodSearch.preparing')} />;
  if (!search.foods) return <LoadingState />;

  if (catalogueState !== 'ready') {
    return (
      <ErrorState
        title={t('foodSearch.notDownloaded')}
        message={t(`foodSearch.${catalogueState}`)}
        onRetry={search.refresh}
        secondaryAction={checkListAction}
      />
    );
  }

  if (search.hasUnknownAllergen) {
    return (
      <EmptyState
        mood="worried"
        title={t('foodSearch.unknownAllergen.title')}
        message={t('foodSearch.unknownAllergen.message', { name: pet.name })}
        action={{
          label: t('foodSearch.unknownAllergen.action'),
          onPress: () => navigation.navigate('AllergyProfile', { petId: pet.id }),
        }}
      />
    );
  }

  const reason = hasSearchText ? 'noMatch' : 'noFood';
  return (
    <EmptyState
      mood="searching"
      title={t(`foodSearch.${reason}.title`)}
      message={t(`foodSearch.${reason}.message`, { name: pet.name })}
      action={checkListAction}
    />
  );
}
