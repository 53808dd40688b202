import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppRefreshControl, AppText, ListRow, RowGroup, SectionLabel, useListContentStyle } from '@/components';
import type { SuitableFood } from '@/services/catalogue/search';
import type { PetProfile } from '@/services/database/pets';
import { usePetSelection } from '@/store/petHooks';
import { spacing } from '@/theme';

import { FoodCard } from './FoodCard';
import { FoodListHeader } from './FoodListHeader';
import { NoFoods } from './NoFoods';
import { OpenDataCredit } from './OpenDataCredit';
import { useFoodSearch } from '../hooks/useFoodSearch';

export function FoodList({ pet, typedText }: { pet: PetProfile; typedText: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listContentStyle = useListContentStyle();
  const listRef = useRef<FlashListRef<SuitableFood>>(null);
  const { selectPet } = usePetSelection();
  const search = useFoodSearch(pet, typedText);
  const { foods = [] } = search;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [typedText]);

  function openFood({ barcode }: SuitableFood): void {
    selectPet(pet.id);
    navigation.navigate('ScanResult', { barcode });
  }

  function openListCheck(): void {
    selectPet(pet.id);
    navigation.navigate('Scanner', { mode: 'ingredients' }, { pop: true });
  }

  function renderFood({ item, index }: { item: SuitableFood; index: number }): ReactElement {
    const otherSection = foods[0]?.isSoldInRegion ? 'other' : 'all';
    return (
      <View style={styles.food}>
        {item.isSoldInRegion !== foods[index - 1]?.isSoldInRegion && (
          <SectionLabel title={t(`foodSearch.sections.${item.isSoldInRegion ? 'region' : otherSection}`)} />
        )}
        <FoodCard food={item} onPress={() => openFood(item)} />
      </View>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <SectionLabel title={t('foodSearch.notListed')} />
      <RowGroup>
        <ListRow
          icon={ScanText}
          title={t('foodSearch.checkList')}
          subtitle={t('foodSearch.checkListMessage')}
          onPress={openListCheck}
        />
      </RowGroup>
      <OpenDataCredit />
      <AppText variant="footnote" tone="muted" align="center">
        {t('common.disclaimer')}
      </AppText>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={foods}
      keyExtractor={(food) => food.barcode}
      renderItem={renderFood}
      ListHeaderComponent={foods.length > 0 ? <FoodListHeader pet={pet} search={search} /> : null}
      ListEmptyComponent={
        <NoFoods
          search={search}
          pet={pet}
          hasSearchText={typedText !== ''}
          checkListAction={{ icon: ScanText, label: t('foodSearch.checkList'), onPress: openListCheck }}
        />
      }
      ListFooterComponent={foods.length > 0 && !search.hasMoreFoods ? footer : null}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={search.loadNextPage}
      refreshControl={<AppRefreshControl onRefresh={search.refresh} />}
      contentContainerStyle={listContentStyle}
    />
  );
}

const styles = StyleSheet.create({
  food: { gap: spacing.xs, paddingBottom: spacing.sm },
  footer: { gap: spacing.xs },
});
