import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components';
import { joinDetails } from '@/domain/text';
import { formatDisplayTime } from '@/i18n/format';
import { useCurrentMinute } from '@/services/useCurrentMinute';

import { DoseCheckbox } from './DoseCheckbox';
import { getDoseStatus } from '../utils/getDoseStatus';
import type { Occurrence } from '../utils/listDayOccurrences';
import { getTimePart } from '../utils/occurrences';
import { REMINDER_ICONS } from '../utils/reminderTypes';

/** A row for a RowGroup, which opens its reminder. A medication has a checkbox for its dose. */
export function OccurrenceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tone, text } = getDoseStatus(occurrence, useCurrentMinute());
  const { reminder, pet, scheduledAt } = occurrence;
  const details = joinDetails([formatDisplayTime(getTimePart(scheduledAt)), reminder.dose]);

  return (
    <ListRow
      icon={REMINDER_ICONS[reminder.type]}
      tone={tone}
      title={t('reminders.titleForPet', { title: reminder.title, name: pet.name })}
      subtitle={text ? `${details}\n${text}` : details}
      action={reminder.type === 'medication' && !pet.isReadOnly && <DoseCheckbox occurrence={occurrence} />}
      onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
    />
  );
}
