import { SavedFoodsScreen } from '@/features/products/screens/SavedFoodsScreen';
import { ScanResultScreen } from '@/features/products/screens/ScanResultScreen';
import { IngredientCheckScreen } from '@/features/scanner/screens/IngredientCheckScreen';
import { ScannerScreen } from '@/features/scanner/screens/ScannerScreen';

import { RootStack } from '../RootStack';

export const scanScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Scanner" component={ScannerScreen} />
    <RootStack.Screen name="IngredientCheck" component={IngredientCheckScreen} />
    <RootStack.Screen name="ScanResult" component={ScanResultScreen} />
    <RootStack.Screen name="SavedFoods" component={SavedFoodsScreen} />
  </RootStack.Group>
);
