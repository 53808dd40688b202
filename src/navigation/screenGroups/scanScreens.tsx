import { SavedFoodEditorScreen } from '@/features/products/screens/SavedFoodEditorScreen';
import { SavedFoodsScreen } from '@/features/products/screens/SavedFoodsScreen';
import { ScanResultScreen } from '@/features/products/screens/ScanResultScreen';
import { IngredientCheckScreen } from '@/features/scanner/screens/IngredientCheckScreen';
import { ScannerScreen } from '@/features/scanner/screens/ScannerScreen';

import { RootStack } from '../RootStack';

export const scanScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Scanner" component={ScannerScreen} options={{ animation: 'slide_from_bottom' }} />
    <RootStack.Screen name="IngredientCheck" component={IngredientCheckScreen} />
    <RootStack.Screen name="ScanResult" component={ScanResultScreen} initialParams={{}} />
    <RootStack.Screen name="SavedFoods" component={SavedFoodsScreen} />
    <RootStack.Screen name="SavedFoodEditor" component={SavedFoodEditorScreen} />
  </RootStack.Group>
);
