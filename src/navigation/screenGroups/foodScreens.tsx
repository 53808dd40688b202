import { FoodSearchScreen } from '@/features/foodSearch/screens/FoodSearchScreen';
import { ScanHistoryScreen } from '@/features/scanHistory/screens/ScanHistoryScreen';

import { RootStack } from '../RootStack';

export const foodScreens = (
  <RootStack.Group>
    <RootStack.Screen name="FoodSearch" component={FoodSearchScreen} />
    <RootStack.Screen name="ScanHistory" component={ScanHistoryScreen} />
  </RootStack.Group>
);
