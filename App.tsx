import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Confirmation, SchemeContext, schemes } from '@/design-system';
import { RoleNavigator } from '@/navigators/RoleNavigator';
import { Launch } from '@/screens/Launch';
import { useAppearance } from '@/stores/preferences';

export function App(): ReactElement {
  const appearance = useAppearance();
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? system : appearance;
  const backgroundColor = schemes[scheme].ground.screen;
  useEffect(() => void setBackgroundColorAsync(backgroundColor), [backgroundColor]);

  return (
    <SchemeContext value={scheme}>
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View role="main" style={{ flex: 1, backgroundColor }}>
          <Launch>
            <RoleNavigator />
          </Launch>
        </View>
        <Confirmation />
      </SafeAreaProvider>
    </SchemeContext>
  );
}
