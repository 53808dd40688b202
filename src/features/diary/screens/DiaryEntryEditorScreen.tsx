import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ErrorState, LoadingState, NavigationHeader, Screen } from '@/components';
import { MissingPetScreen } from '@/features/pets';
import { useGetDiaryEntrySnapshotQuery } from '@/store/diaryApi';
import { usePet } from '@/store/petHooks';
import type { ScreenProps } from '@/types/navigation';

import { EntryForm } from '../components/EntryForm';
import { createEntryDraft } from '../utils/entryForm';

export function DiaryEntryEditorScreen({ navigation, route }: ScreenProps<'DiaryEntryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { petId, entryId } = route.params;
  const pet = usePet(petId);
  const [newEntry] = useState(() => createEntryDraft(route.params));
  const { currentData: savedEntry, isFetching, isError, refetch } = useGetDiaryEntrySnapshotQuery(entryId ?? skipToken);
  if (!pet) return <MissingPetScreen />;

  const entry = entryId ? savedEntry : newEntry;
  if (entry) return <EntryForm pet={pet} entry={entry} isNew={!entryId} />;

  return (
    <Screen header={<NavigationHeader title={t('diary.editor.editTitle')} />}>
      {isFetching && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {entry === null && (
        <EmptyState
          mood="searching"
          title={t('diary.editor.missingTitle')}
          message={t('diary.editor.missingMessage')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
