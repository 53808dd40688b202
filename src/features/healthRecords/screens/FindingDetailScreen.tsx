import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  IconButton,
  NavigationHeader,
  RecordPlaceholder,
  RowGroup,
  Screen,
  Section,
  useConfirm,
  useMutationFeedback,
} from '@/components';
import { joinDetails } from '@/domain/text';
import { MissingPetScreen, ReadOnlyBanner } from '@/features/pets';
import { formatDisplayDate } from '@/i18n/format';
import { useDeleteFindingMutation, useGetFindingQuery } from '@/store/healthRecordsApi';
import { useAppDispatch } from '@/store/hooks';
import { usePet } from '@/store/petHooks';
import { runSync } from '@/store/syncThunks';
import type { ScreenProps } from '@/types/navigation';

import { AttachmentRow } from '../components/AttachmentRow';

export function FindingDetailScreen({ navigation, route }: ScreenProps<'FindingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { findingId } = route.params;
  const confirm = useConfirm();
  const reportMutation = useMutationFeedback();
  const dispatch = useAppDispatch();
  const [deleteFinding] = useDeleteFindingMutation();
  const query = useGetFindingQuery(findingId);
  const finding = query.currentData;
  const pet = usePet(finding?.petId);
  if (!finding) return <RecordPlaceholder query={query} missingTitle={t('healthRecords.findings.missing')} />;
  if (!pet) return <MissingPetScreen />;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('healthRecords.findings.deleteTitle'),
      message: t('healthRecords.findings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await reportMutation(deleteFinding(findingId), { message: t('healthRecords.findings.deleted') });
  }

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('healthRecords.findings.edit')}
      onPress={() => navigation.navigate('FindingEditor', { petId: pet.id, findingId })}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={t('healthRecords.findings.name')} action={!pet.isReadOnly && editButton} />}
      onRefresh={() => dispatch(runSync())}
    >
      <ReadOnlyBanner pet={pet} />
      <Card tint="purple">
        <View>
          <AppText role="heading" variant="heading">
            {finding.title}
          </AppText>
          <AppText tone="muted">{joinDetails([pet.name, formatDisplayDate(finding.date, 'long')])}</AppText>
        </View>
        {finding.note ? <AppText selectable>{finding.note}</AppText> : null}
      </Card>
      {finding.attachmentIds.length > 0 && (
        <Section title={t('healthRecords.files.title')}>
          <RowGroup>
            {finding.attachmentIds.map((id) => (
              <AttachmentRow key={id} attachmentId={id} />
            ))}
          </RowGroup>
        </Section>
      )}
      {!pet.isReadOnly && (
        <Button
          variant="destructiveText"
          icon={Trash}
          label={t('healthRecords.findings.delete')}
          onPress={confirmDeletion}
        />
      )}
    </Screen>
  );
}
