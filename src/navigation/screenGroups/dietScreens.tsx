import { DailyChecksScreen } from '@/features/eliminationDiet/screens/DailyChecksScreen';
import { DietWizardScreen } from '@/features/eliminationDiet/screens/DietWizardScreen';
import { EliminationDietScreen } from '@/features/eliminationDiet/screens/EliminationDietScreen';

import { RootStack } from '../RootStack';

export const dietScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EliminationDiet" component={EliminationDietScreen} />
    <RootStack.Screen name="DietWizard" component={DietWizardScreen} options={{ animation: 'slide_from_bottom' }} />
    <RootStack.Screen name="DailyChecks" component={DailyChecksScreen} />
  </RootStack.Group>
);
