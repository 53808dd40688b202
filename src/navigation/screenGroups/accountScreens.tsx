import { AccountEditorScreen } from '@/features/account/screens/AccountEditorScreen';
import { HouseholdScreen } from '@/features/household/screens/HouseholdScreen';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';

import { RootStack } from '../RootStack';

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <RootStack.Screen name="Household" component={HouseholdScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} />
  </RootStack.Group>
);
