import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppRefreshControl,
  EmptyState,
  ErrorState,
  IconButton,
  LargeHeader,
  LoadingState,
  Screen,
  useListContentStyle,
} from '@/components';
import { useRunningDiet } from '@/features/eliminationDiet';
import { NoPetsState, PetSwitcher, ReadOnlyBanner } from '@/features/pets';
import type { PetProfile } from '@/services/database/pets';
import { useAppDispatch } from '@/store/hooks';
import { usePetSelection } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';

import { DiaryDay } from '../components/DiaryDay';
import { DiaryOverview } from '../components/DiaryOverview';
import { useDiary } from '../hooks/useDiary';

function PetDiary({ pet }: { pet: PetProfile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listContentStyle = useListContentStyle();
  const dispatch = useAppDispatch();
  const diet = useRunningDiet(pet.id);
  const { content, isError, reload, loadNextPage } = useDiary(pet.id);

  function openEditor(entryId?: string): void {
    navigation.navigate('DiaryEntryEditor', { petId: pet.id, entryId });
  }

  const isEmpty = content?.days.length === 0;
  const addAction = pet.isReadOnly ? undefined : { icon: Plus, label: t('diary.add'), onPress: () => openEditor() };
  const header = (
    <>
      <LargeHeader
        eyebrow={t('diary.eyebrow', { name: pet.name })}
        title={t('diary.title')}
        action={addAction && !isEmpty && <IconButton {...addAction} />}
      />
      <PetSwitcher />
    </>
  );

  if (!content) return <Screen header={header}>{isError ? <ErrorState onRetry={reload} /> : <LoadingState />}</Screen>;

  if (isEmpty) {
    return (
      <Screen header={header} onRefresh={() => dispatch(runSync())}>
        <ReadOnlyBanner pet={pet} />
        <EmptyState
          title={t('diary.emptyTitle')}
          message={t('diary.emptyMessage', { name: pet.name })}
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} layout="list">
      <FlashList
        key={pet.id}
        data={content.days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <DiaryDay
            day={item}
            diet={diet}
            onPressEntry={pet.isReadOnly ? undefined : (entry) => openEditor(entry.id)}
          />
        )}
        ListHeaderComponent={<DiaryOverview pet={pet} diet={diet} content={content} />}
        // The default would scroll a new first day out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadNextPage}
        refreshControl={<AppRefreshControl onRefresh={() => dispatch(runSync())} />}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { selectedPet } = usePetSelection();
  if (selectedPet) return <PetDiary pet={selectedPet} />;

  return (
    <Screen header={<LargeHeader title={t('diary.title')} />}>
      <NoPetsState message={t('diary.noPets')} />
    </Screen>
  );
}
