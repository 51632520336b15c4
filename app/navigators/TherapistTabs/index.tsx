import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { FloatingTabs, type IconName } from '@/design-system';
import { LibraryScreen } from '@/screens/Library';
import { TherapistChildrenScreen } from '@/screens/TherapistChildren';
import { TherapistListsScreen } from '@/screens/TherapistLists';
import { refreshShelves } from '@/stores/therapist';

const ICONS = { Library: 'library', Lists: 'list', Children: 'children' } satisfies Record<string, IconName>;
type TabName = keyof typeof ICONS;

const Tabs = createBottomTabNavigator<Record<TabName, undefined>>();

function tabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const tabs = state.routes.map(({ name }, index) => ({
    label: name,
    icon: ICONS[name as TabName],
    active: index === state.index,
    onPress: () => {
      navigation.navigate(name);
      void refreshShelves({ onlyStale: true });
    },
  }));
  return <FloatingTabs tabs={tabs} />;
}

export function TherapistTabs(): ReactElement {
  return (
    <Tabs.Navigator
      initialRouteName="Lists"
      backBehavior="initialRoute"
      tabBar={tabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Library" getComponent={() => LibraryScreen} />
      <Tabs.Screen name="Lists" component={TherapistListsScreen} />
      <Tabs.Screen name="Children" getComponent={() => TherapistChildrenScreen} />
    </Tabs.Navigator>
  );
}
