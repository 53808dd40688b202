import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorState, ListRow, LoadingState, RowGroup, Section } from '@/components';
import { getDatePart } from '@/domain/dates';
import { formatDisplayTime, formatRelativeDay } from '@/i18n/format';
import { useCurrentMinute } from '@/services/useCurrentMinute';
import { useListReminderDosesQuery } from '@/store/remindersApi';

import { DoseCheckbox } from './DoseCheckbox';
import { getDoseStatus } from '../utils/getDoseStatus';
import { listDayOccurrences, type PetReminder } from '../utils/listDayOccurrences';
import { findPreviousOccurrenceDate, getTimePart } from '../utils/occurrences';

const COLLAPSED_DAY_COUNT = 2;
const EXPANDED_DAY_COUNT = 14;

/** A medication's doses by day: today, the previous day with doses, which can be ticked off late, and earlier ones. */
export function DoseHistory({ reminder, pet }: PetReminder): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const today = getDatePart(now);
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useListReminderDosesQuery({ reminderId: reminder.id, dayCount: EXPANDED_DAY_COUNT });
  const doses = query.currentData;
  if (query.isError) return <ErrorState isCompact onRetry={query.refetch} />;
  if (!doses) return <LoadingState rowCount={1} />;

  const previousDate = findPreviousOccurrenceDate(reminder, today) ?? today;
  const dates = new Set([today, previousDate, ...doses.map((dose) => getDatePart(dose.scheduledAt))]);
  const days = [...dates]
    .sort()
    .reverse()
    .map((date) => ({ date, occurrences: listDayOccurrences([{ reminder, pet }], doses, date) }))
    .filter(({ occurrences }) => occurrences.length > 0);

  return (
    <>
      {days.slice(0, isExpanded ? EXPANDED_DAY_COUNT : COLLAPSED_DAY_COUNT).map(({ date, occurrences }) => (
        <Section key={date} title={formatRelativeDay(date)}>
          <RowGroup>
            {occurrences.map((occurrence) => {
              const { tone, text } = getDoseStatus(occurrence, now);
              return (
                <ListRow
                  key={occurrence.key}
                  icon={Clock}
                  tone={tone}
                  title={formatDisplayTime(getTimePart(occurrence.scheduledAt))}
                  subtitle={text ?? t('reminders.dose.later')}
                  action={!pet.isReadOnly && <DoseCheckbox occurrence={occurrence} />}
                />
              );
            })}
          </RowGroup>
        </Section>
      ))}
      {!isExpanded && days.length > COLLAPSED_DAY_COUNT && (
        <Button variant="text" label={t('reminders.detail.showEarlier')} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}
