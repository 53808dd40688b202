import { DiaryEntryEditorScreen } from '@/features/diary/screens/DiaryEntryEditorScreen';
import { PossibleTriggersScreen } from '@/features/diary/screens/PossibleTriggersScreen';

import { RootStack } from '../RootStack';

export const diaryScreens = (
  <RootStack.Group>
    <RootStack.Screen name="DiaryEntryEditor" component={DiaryEntryEditorScreen} />
    <RootStack.Screen name="PossibleTriggers" component={PossibleTriggersScreen} />
  </RootStack.Group>
);
