import { createNavigationContainerRef, DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { lazy, Suspense, useContext, useEffect, type ReactElement } from 'react';
import { SchemeContext, schemes, Spinner } from '@/design-system';
import { FirstLaunchScreen } from '@/screens/FirstLaunch';
import { onBrowserBack } from '@/services/backButton';
import { keepOfflineCopy } from '@/services/offlineCopy';
import { role } from '@/stores/preferences';
import { ParentStack } from './stacks/ParentStack';

// A chunk of its own on the web, so that parents never download the dictionary.
const TherapistStack = lazy(async () => ({ default: (await import('./stacks/TherapistStack')).TherapistStack }));

const container = createNavigationContainerRef();
const TITLE = { formatter: () => 'Speech Therapy Listening' };

function goBack(): boolean {
  if (!container.isReady() || !container.canGoBack()) return false;
  container.goBack();
  return true;
}

export function RoleNavigator(): ReactElement {
  const chosen = role.use();
  const scheme = useContext(SchemeContext);
  useEffect(() => onBrowserBack(goBack), []);
  useEffect(() => chosen && keepOfflineCopy(chosen), [chosen]);
  if (!chosen) return <FirstLaunchScreen />;

  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: schemes[scheme].ground.screen } };
  return (
    <Suspense fallback={<Spinner label="Opening" />}>
      <NavigationContainer key={chosen} ref={container} theme={theme} documentTitle={TITLE}>
        {chosen === 'parent' ? <ParentStack /> : <TherapistStack />}
      </NavigationContainer>
    </Suspense>
  );
}
