import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components';
import { joinDetails } from '@/domain/text';
import { PetAvatar } from '@/features/pets';
import { sizes } from '@/theme';

import { formatScheduleLine } from '../utils/formatSchedule';
import type { PetReminder } from '../utils/listDayOccurrences';

export function ReminderCard({ reminder, pet }: PetReminder): ReactElement {
  const navigation = useNavigation();

  return (
    <RowGroup>
      <ListRow
        leading={<PetAvatar pet={pet} size={sizes.iconTile} />}
        title={reminder.title}
        subtitle={`${joinDetails([pet.name, reminder.dose])}\n${formatScheduleLine(reminder)}`}
        onPress={() => navigation.navigate('ReminderDetail', { reminderId: reminder.id })}
      />
    </RowGroup>
  );
}
