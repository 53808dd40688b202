import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountParamList } from './accountParams';
import type { CommunityParamList } from './communityParams';
import type { DiaryParamList } from './diaryParams';
import type { DietParamList } from './dietParams';
import type { FoodParamList } from './foodParams';
import type { HealthParamList } from './healthParams';
import type { ReminderParamList } from './reminderParams';
import type { ScanParamList } from './scanParams';

export type PetsStackParamList = {
  PetList: undefined;
  PetOverview: { petId: string };
};

export type TabParamList = {
  Pets: NavigatorScreenParams<PetsStackParamList> | undefined;
  Diary: undefined;
  Reminders: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  SignIn: { email: string };
  Intro: undefined;
  LegalDocument: { document: 'privacy' | 'terms' };
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PetEditor: { petId: string } | undefined;
  AllergyProfile: { petId: string };
  AllergenPicker: { petId: string };
} & AccountParamList &
  CommunityParamList &
  DiaryParamList &
  DietParamList &
  FoodParamList &
  HealthParamList &
  ReminderParamList &
  ScanParamList;

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
    interface RootParamList extends RootStackParamList {}
  }
}
