import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import Bell from 'lucide-react-native/icons/bell';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PawPrint from 'lucide-react-native/icons/paw-print';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type TabBarItem } from '@/components';
import { AccountScreen } from '@/features/account/screens/AccountScreen';
import { DiaryScreen } from '@/features/diary/screens/DiaryScreen';
import { PetListScreen } from '@/features/home/screens/PetListScreen';
import { PetOverviewScreen } from '@/features/home/screens/PetOverviewScreen';
import { RemindersScreen } from '@/features/reminders/screens/RemindersScreen';
import type { PetsStackParamList, TabParamList } from '@/types/navigation';

const Tabs = createBottomTabNavigator<TabParamList>();
const PetsStack = createNativeStackNavigator<PetsStackParamList>();

const TAB_ICONS = { Pets: PawPrint, Diary: NotebookPen, Reminders: Bell, Account: UserRound };
const SCAN_ITEM_INDEX = 2;

function PetsNavigator(): ReactElement {
  return (
    <PetsStack.Navigator screenOptions={{ headerShown: false }}>
      <PetsStack.Screen name="PetList" component={PetListScreen} />
      <PetsStack.Screen name="PetOverview" component={PetOverviewScreen} />
    </PetsStack.Navigator>
  );
}

function NavigationTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();

  const items = state.routes.map((route, index): TabBarItem => {
    const name = route.name as keyof TabParamList;
    return {
      key: name,
      label: t(`home.tabs.${name}`),
      icon: TAB_ICONS[name],
      isSelected: index === state.index,
      onPress: () => {
        // A nested stack pops to its first screen on this event.
        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
        if (index !== state.index) navigation.navigate(name);
      },
    };
  });
  items.splice(SCAN_ITEM_INDEX, 0, {
    key: 'Scan',
    label: t('home.tabs.Scan'),
    icon: ScanBarcode,
    isHighlighted: true,
    onPress: () => navigation.navigate('Scanner'),
  });

  return <TabBar items={items} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <NavigationTabBar {...props} />}>
      <Tabs.Screen name="Pets" component={PetsNavigator} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
      <Tabs.Screen name="Reminders" component={RemindersScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
