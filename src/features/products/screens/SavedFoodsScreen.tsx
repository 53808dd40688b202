import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppRefreshControl,
  EmptyState,
  ErrorState,
  IconButton,
  LoadingState,
  NavigationHeader,
  Screen,
  useListContentStyle,
} from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { useListPersonalFoodsQuery } from '@/store/personalFoodsApi';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { SavedFoodRow } from '../components/SavedFoodRow';

const PAGE_SIZE = 50;

export function SavedFoodsScreen({ navigation }: ScreenProps<'SavedFoods'>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const dispatch = useAppDispatch();
  const refreshRecords = (): Promise<void> => dispatch(runSync());
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { data: foods, isError, refetch } = useListPersonalFoodsQuery({ limit });
  const checkAction = {
    label: t('products.checkList.title'),
    onPress: () => navigation.navigate('Scanner', { mode: 'ingredients' }),
  };

  function renderState(): ReactElement {
    if (isError) return <ErrorState message={t('errors.storage')} onRetry={refetch} />;
    if (!foods) return <LoadingState />;
    return (
      <EmptyState
        title={t('products.savedFoods.emptyTitle')}
        message={t('products.savedFoods.emptyMessage')}
        action={{ ...checkAction, icon: ScanText }}
      />
    );
  }

  const title = t('products.savedFoods.title');
  if (isError || !foods?.length) {
    return (
      <Screen header={<NavigationHeader title={title} />} onRefresh={refreshRecords}>
        {renderState()}
      </Screen>
    );
  }
  return (
    <Screen
      layout="list"
      header={<NavigationHeader title={title} action={<IconButton {...checkAction} icon={Plus} />} />}
    >
      <FlashList
        data={foods}
        keyExtractor={(food) => food.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SavedFoodRow food={item} />
          </View>
        )}
        onEndReached={() => foods.length === limit && setLimit(limit + PAGE_SIZE)}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<AppRefreshControl onRefresh={refreshRecords} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
});
