import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppRefreshControl,
  ErrorState,
  LoadingState,
  NavigationHeader,
  Screen,
  useListContentStyle,
} from '@/components';
import type { LocalDate } from '@/domain/records';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { useToday } from '@/services/useToday';
import { useGetDietHistoryQuery } from '@/store/eliminationDietApi';
import { useAppDispatch } from '@/store/hooks';
import { usePet } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import { spacing } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

import { DailyCheckSheet } from '../components/DailyCheckSheet';
import { DietDayCard } from '../components/DietDayCard';
import { MissingDietState } from '../components/MissingDietState';
import { listDietDays } from '../utils/dietDays';

export function DailyChecksScreen({ route }: ScreenProps<'DailyChecks'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const contentStyle = useListContentStyle();
  const pet = usePet(route.params.petId);
  const dispatch = useAppDispatch();
  const { currentData: history, isError, refetch } = useGetDietHistoryQuery(route.params);
  const [editedDate, setEditedDate] = useState<LocalDate | null>(null);
  if (!pet) return <MissingPetScreen />;

  const header = <NavigationHeader title={t('eliminationDiet.history.title')} />;
  if (!history) return <Screen header={header}>{isError ? <ErrorState onRetry={refetch} /> : <LoadingState />}</Screen>;
  if (!history.diet) {
    return (
      <Screen header={header}>
        <MissingDietState />
      </Screen>
    );
  }

  return (
    <Screen layout="list" header={header}>
      <FlashList
        data={listDietDays(history.diet, today).reverse()}
        keyExtractor={(day) => day.date}
        renderItem={({ item: day }) => (
          <DietDayCard day={day} onPress={pet.isReadOnly ? undefined : () => setEditedDate(day.date)} />
        )}
        ListHeaderComponent={<ReadOnlyBanner pet={pet} />}
        ListHeaderComponentStyle={pet.isReadOnly && { marginBottom: spacing.md }}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={contentStyle}
      />
      {editedDate && (
        <DailyCheckSheet pet={pet} diet={history.diet} date={editedDate} onClose={() => setEditedDate(null)} />
      )}
    </Screen>
  );
}
