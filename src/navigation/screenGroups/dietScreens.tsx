import { EliminationDietScreen } from '@/features/eliminationDiet/screens/EliminationDietScreen';

import { RootStack } from '../RootStack';

export const dietScreens = (
  <RootStack.Group>
    <RootStack.Screen name="EliminationDiet" component={EliminationDietScreen} />
  </RootStack.Group>
);
