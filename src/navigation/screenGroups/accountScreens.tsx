import { AccountDeletionScreen } from '@/features/account/screens/AccountDeletionScreen';
import { AccountEditorScreen } from '@/features/account/screens/AccountEditorScreen';
import { HouseholdScreen } from '@/features/household/screens/HouseholdScreen';
import { PaywallScreen } from '@/features/subscription/screens/PaywallScreen';
import { SyncStatusScreen } from '@/features/sync/screens/SyncStatusScreen';

import { RootStack } from '../RootStack';

export const accountScreens = (
  <RootStack.Group>
    <RootStack.Screen name="AccountEditor" component={AccountEditorScreen} />
    <RootStack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    <RootStack.Screen name="Household" component={HouseholdScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
    <RootStack.Screen name="SyncStatus" component={SyncStatusScreen} />
  </RootStack.Group>
);
