import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { queryClient } from '@/api/queryClient';
import { Button, messageOf, ScreenFrame, Spinner } from '@/design-system';
import { useWarmWordBank } from '@/hooks/useWarmWordBank';
import { TherapistTabs } from '@/navigators/TherapistTabs';
import { HandOverScreen } from '@/screens/HandOver';
import { ListCodeScreen } from '@/screens/HandOver/ListCode';
import { ListBuilderScreen } from '@/screens/ListBuilder';
import { PublishedListScreen } from '@/screens/PublishedList';
import { RecordWordsScreen } from '@/screens/RecordWords';
import { TherapistSettingsScreen } from '@/screens/Settings/TherapistSettings';
import { TherapistChildScreen } from '@/screens/TherapistChild';
import { TherapistSignInScreen } from '@/screens/TherapistSignIn';
import { refreshShelves, resumeSession, useDesk, useKeepInSync } from '@/stores/therapist';
import type { TherapistRoutes } from './types';

const Stack = createNativeStackNavigator<TherapistRoutes>();

const ON_FOCUS = { focus: () => void refreshShelves({ onlyStale: true }) };

function Sync(): null {
  useKeepInSync();
  useWarmWordBank();
  return null;
}

function Screens(): ReactElement {
  const accountId = useDesk()?.id;
  return (
    <QueryClientProvider client={queryClient}>
      <Sync />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {accountId ? (
          <Stack.Group navigationKey={accountId}>
            <Stack.Screen name="Home" component={TherapistTabs} listeners={ON_FOCUS} />
            <Stack.Screen name="ListBuilder" getComponent={() => ListBuilderScreen} />
            <Stack.Screen name="RecordWords" getComponent={() => RecordWordsScreen} />
            <Stack.Screen name="PublishedList" getComponent={() => PublishedListScreen} />
            <Stack.Screen name="Child" getComponent={() => TherapistChildScreen} />
            <Stack.Screen name="HandOver" getComponent={() => HandOverScreen} />
            <Stack.Screen name="ListCode" getComponent={() => ListCodeScreen} />
            <Stack.Screen name="Settings" getComponent={() => TherapistSettingsScreen} />
            <Stack.Screen name="SignInAgain" getComponent={() => TherapistSignInScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" getComponent={() => TherapistSignInScreen} />
        )}
      </Stack.Navigator>
    </QueryClientProvider>
  );
}

export function TherapistStack(): ReactElement {
  const [outcome, setOutcome] = useState<{ failure?: string }>();
  useEffect(() => {
    if (outcome) return;
    resumeSession().then(
      () => setOutcome({}),
      (error: unknown) => setOutcome({ failure: messageOf(error) }),
    );
  }, [outcome]);

  if (!outcome) return <Spinner label="Opening" />;
  if (!outcome.failure) return <Screens />;
  return (
    <ScreenFrame
      root
      title="Your account could not open"
      intro={`Nothing has been changed. ${outcome.failure}`}
      footer={<Button label="Try again" onPress={() => setOutcome(undefined)} />}
    />
  );
}
