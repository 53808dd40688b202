import { ReminderDetailScreen } from '@/features/reminders/screens/ReminderDetailScreen';
import { ReminderEditorScreen } from '@/features/reminders/screens/ReminderEditorScreen';

import { RootStack } from '../RootStack';

export const reminderScreens = (
  <RootStack.Group>
    <RootStack.Screen name="ReminderDetail" component={ReminderDetailScreen} />
    <RootStack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
  </RootStack.Group>
);
