import type { ReactElement } from 'react';

import { AllergenPickerScreen } from '@/features/allergies/screens/AllergenPickerScreen';
import { AllergyProfileScreen } from '@/features/allergies/screens/AllergyProfileScreen';
import { IntroScreen } from '@/features/auth/screens/IntroScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { WelcomeScreen } from '@/features/auth/screens/WelcomeScreen';
import { LegalDocumentScreen } from '@/features/legal/screens/LegalDocumentScreen';
import { PetEditorScreen } from '@/features/pets/screens/PetEditorScreen';
import { useAppSelector } from '@/store/hooks';

import { RootStack } from './RootStack';
import { accountScreens } from './screenGroups/accountScreens';
import { communityScreens } from './screenGroups/communityScreens';
import { diaryScreens } from './screenGroups/diaryScreens';
import { dietScreens } from './screenGroups/dietScreens';
import { foodScreens } from './screenGroups/foodScreens';
import { healthScreens } from './screenGroups/healthScreens';
import { reminderScreens } from './screenGroups/reminderScreens';
import { scanScreens } from './screenGroups/scanScreens';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector((state) => state.session.status === 'signedIn');
  const isIntroSeen = useAppSelector((state) => state.session.account?.introSeen === true);

  return (
    <RootStack.Navigator screenOptions={{ headerShown: false }}>
      {!isSignedIn && (
        <RootStack.Group>
          <RootStack.Screen name="Welcome" component={WelcomeScreen} />
          <RootStack.Screen name="SignIn" component={SignInScreen} />
        </RootStack.Group>
      )}
      {isSignedIn && !isIntroSeen && <RootStack.Screen name="Intro" component={IntroScreen} />}
      {isSignedIn && isIntroSeen && (
        <RootStack.Group>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          <RootStack.Screen name="PetEditor" component={PetEditorScreen} />
          <RootStack.Screen name="AllergyProfile" component={AllergyProfileScreen} />
          <RootStack.Screen name="AllergenPicker" component={AllergenPickerScreen} />
          {scanScreens}
          {foodScreens}
          {communityScreens}
          {diaryScreens}
          {dietScreens}
          {reminderScreens}
          {healthScreens}
          {accountScreens}
        </RootStack.Group>
      )}
      <RootStack.Screen name="LegalDocument" component={LegalDocumentScreen} navigationKey={String(isSignedIn)} />
    </RootStack.Navigator>
  );
}
