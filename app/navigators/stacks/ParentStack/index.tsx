import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useFamilyWork } from '@/hooks/useFamilyWork';
import { ChildDetailScreen } from '@/screens/ChildDetail';
import { ChildrenScreen } from '@/screens/Children';
import { EnterWordsScreen } from '@/screens/EnterWords';
import { FamilyDevicesScreen } from '@/screens/FamilyDevices';
import { LinkTherapistScreen } from '@/screens/LinkTherapist';
import { ListeningScreen } from '@/screens/Listening';
import { ListsScreen } from '@/screens/Lists';
import { LogScreen } from '@/screens/Log';
import { RecordScreen } from '@/screens/Record';
import { RemindersScreen } from '@/screens/Reminders';
import { ParentSettingsScreen } from '@/screens/Settings/ParentSettings';
import type { ParentRoutes } from './types';

const Stack = createNativeStackNavigator<ParentRoutes>();

const UNDISTURBED = { gestureEnabled: false, animation: 'fade', autoHideHomeIndicator: true } as const;

// `getComponent` leaves a screen's code unrun until it is opened.
export function ParentStack(): ReactElement {
  useFamilyWork();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Children" component={ChildrenScreen} />
      <Stack.Screen name="ChildDetail" getComponent={() => ChildDetailScreen} />
      <Stack.Screen name="Lists" getComponent={() => ListsScreen} />
      <Stack.Screen name="EnterWords" getComponent={() => EnterWordsScreen} />
      <Stack.Screen name="Record" getComponent={() => RecordScreen} />
      <Stack.Screen name="Listening" getComponent={() => ListeningScreen} options={UNDISTURBED} />
      <Stack.Screen name="Log" getComponent={() => LogScreen} />
      <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
      <Stack.Screen name="LinkTherapist" getComponent={() => LinkTherapistScreen} />
      <Stack.Screen name="FamilyDevices" getComponent={() => FamilyDevicesScreen} />
      <Stack.Screen name="Settings" getComponent={() => ParentSettingsScreen} />
    </Stack.Navigator>
  );
}
