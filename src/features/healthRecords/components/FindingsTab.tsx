import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatDisplayDate } from '@/i18n/format';
import { useListFindingsQuery } from '@/store/healthRecordsApi';
import { spacing } from '@/theme';

import { type HealthTabProps, RecordListScreen } from './RecordListScreen';

const PAGE_SIZE = 30;

export function FindingsTab({ pet, header }: HealthTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListFindingsQuery({ petId: pet.id, limit });

  return (
    <RecordListScreen
      tab="findings"
      pet={pet}
      header={header}
      items={query.data}
      query={query}
      renderItem={({ item: { id, title, date, attachmentIds } }) => (
        <Card style={styles.card}>
          <ListRow
            icon={FileText}
            title={title}
            subtitle={joinDetails([
              formatDisplayDate(date),
              attachmentIds.length > 0 && t('healthRecords.files.count', { count: attachmentIds.length }),
            ])}
            onPress={() => navigation.navigate('FindingDetail', { findingId: id })}
          />
        </Card>
      )}
      onEndReached={() => query.data?.length === limit && setLimit(limit + PAGE_SIZE)}
      onAdd={() => navigation.navigate('FindingEditor', { petId: pet.id })}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, paddingVertical: spacing.xs },
});
