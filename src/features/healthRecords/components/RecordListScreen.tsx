import { FlashList, type FlashListProps } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppRefreshControl,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  Screen,
  useListContentStyle,
} from '@/components';
import { ReadOnlyBanner } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';
import { useAppDispatch } from '@/store/hooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';

export interface HealthTabProps {
  pet: PetProfile;
  /** The navigation header with the tabs. */
  header: ReactNode;
}

interface RecordListScreenProps<Item>
  extends HealthTabProps, Pick<FlashListProps<Item>, 'renderItem' | 'onEndReached'> {
  tab: 'weight' | 'vaccinations' | 'findings';
  /** Undefined while loading. */
  items: Item[] | undefined;
  query: { isError: boolean; refetch: () => unknown };
  /** Shown above the items. */
  summary?: ReactNode;
  onAdd: () => void;
}

/** One tab of the health records, with its loading, error, empty and read-only states. */
export function RecordListScreen<Item extends { id: string }>({
  pet,
  header,
  tab,
  items,
  query,
  summary,
  onAdd,
  ...listProps
}: RecordListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const dispatch = useAppDispatch();
  const footer = !pet.isReadOnly && <Button icon={Plus} label={t(`healthRecords.${tab}.add`)} onPress={onAdd} />;

  if (query.isError)
    return (
      <Screen header={header}>
        <ErrorState onRetry={query.refetch} />
      </Screen>
    );
  if (!items)
    return (
      <Screen header={header} footer={footer}>
        <LoadingState />
      </Screen>
    );
  if (items.length === 0) {
    return (
      <Screen header={header} footer={footer} onRefresh={() => dispatch(runSync())}>
        <ReadOnlyBanner pet={pet} />
        <EmptyState
          mood="sleepy"
          title={t(`healthRecords.${tab}.emptyTitle`)}
          message={t(`healthRecords.${tab}.emptyMessage`, { name: pet.name })}
        />
      </Screen>
    );
  }
  return (
    <Screen layout="list" header={header} footer={footer}>
      <FlashList
        {...listProps}
        data={items}
        keyExtractor={(item) => item.id}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ReadOnlyBanner pet={pet} />
            {summary}
          </View>
        }
        // By default the list keeps its scroll anchor, which would hide a new record above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={contentStyle}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.sm },
});
