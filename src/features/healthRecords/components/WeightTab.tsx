import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, ListRow, SectionLabel } from '@/components';
import type { WeightEntry } from '@/domain/records';
import { formatDisplayDate } from '@/i18n/format';
import { useListWeightEntriesQuery } from '@/store/healthRecordsApi';
import { usePreferences } from '@/store/hooks';

import { type HealthTabProps, RecordListScreen } from './RecordListScreen';
import { WeightSheet } from './WeightSheet';
import { WeightSummaryCard } from './WeightSummaryCard';
import { formatWeight, formatWeightChange } from '../utils/weights';

const PAGE_SIZE = 50;

export function WeightTab({ pet, header }: HealthTabProps): ReactElement {
  const { t } = useTranslation();
  const { weightUnit } = usePreferences();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [editor, setEditor] = useState<{ entry?: WeightEntry } | null>(null);
  const query = useListWeightEntriesQuery({ petId: pet.id, limit });
  const entries = query.data;

  function renderEntry({ item: entry, index }: { item: WeightEntry; index: number }): ReactElement {
    const previous = entries?.[index + 1];
    return (
      <>
        {index > 0 && <Divider />}
        <ListRow
          title={formatWeight(entry.kg, weightUnit)}
          subtitle={formatDisplayDate(entry.date, 'long')}
          trailing={previous && formatWeightChange(entry.kg - previous.kg, weightUnit)}
          onPress={pet.isReadOnly ? undefined : () => setEditor({ entry })}
        />
      </>
    );
  }

  return (
    <>
      <RecordListScreen
        tab="weight"
        pet={pet}
        header={header}
        items={entries}
        query={query}
        summary={
          entries?.[0] && (
            <>
              <WeightSummaryCard latest={entries[0]} hasHistory={entries.length > 1} />
              <SectionLabel title={t('healthRecords.weight.history')} />
            </>
          )
        }
        renderItem={renderEntry}
        onEndReached={() => entries?.length === limit && setLimit(limit + PAGE_SIZE)}
        onAdd={() => setEditor({})}
      />
      {editor && !pet.isReadOnly && <WeightSheet petId={pet.id} entry={editor.entry} onClose={() => setEditor(null)} />}
    </>
  );
}
