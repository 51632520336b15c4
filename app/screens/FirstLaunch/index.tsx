import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Mouse } from '@/components/Mouse';
import { Button, ScreenFrame, Text } from '@/design-system';
import { role } from '@/stores/preferences';

export function FirstLaunchScreen(): ReactElement {
  return (
    <ScreenFrame
      root
      title="Speech Therapy Listening"
      intro="Record the week's words once. Then it is headphones on, and a few calm minutes a day."
      footer={
        <>
          <Button label="I'm a parent" onPress={() => role.set('parent')} />
          <Button look="secondary" label="I'm a speech therapist" onPress={() => role.set('therapist')} />
        </>
      }
    >
      <View style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}>
        <Mouse size={Math.max(96, Math.min(240, useWindowDimensions().height - 470))} />
      </View>
      <Text kind="small" tone="quiet" centred>
        Your child only listens, and need not repeat the words. This is homework from your speech therapist, not a
        treatment.
      </Text>
    </ScreenFrame>
  );
}
