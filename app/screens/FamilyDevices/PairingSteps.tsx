import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CodeCard } from '@/components/CodeCard';
import { Banner, Button, Card, gap, ScreenFrame, Spinner, Text } from '@/design-system';
import { count } from '@/domain/plural';
import { useNow } from '@/hooks/useNow';
import type { ShownStep } from './usePairing';

interface Props {
  shown: ShownStep;
  onConfirm: () => void;
  onGiveUp: (failure?: string) => void;
}

const DIFFER =
  'The numbers differed, so the devices were not linked and nothing was shared. Try again with a new code.';

export function PairingSteps({ shown: { step, shownAt, confirmed }, onConfirm, onGiveUp }: Props): ReactElement {
  const cancel = <Button look="secondary" label="Cancel" onPress={() => onGiveUp()} />;

  if (step.at === 'code') {
    return (
      <ScreenFrame
        title="Pairing code"
        intro="On the other device, open Settings, then Family devices, and scan or type this code."
        footer={cancel}
      >
        <TimedCode code={step.code} lastsMs={1000 * step.expiresInSec} since={shownAt} />
      </ScreenFrame>
    );
  }

  if (step.at === 'joined') {
    return (
      <ScreenFrame title="Code accepted" intro="Keep the pairing code open on the other device." footer={cancel}>
        <Spinner label="Waiting for the other device" />
      </ScreenFrame>
    );
  }

  const answers = (
    <>
      <Button label="They match" onPress={onConfirm} />
      <Button look="secondary" label="They differ" onPress={() => onGiveUp(DIFFER)} />
    </>
  );
  return (
    <ScreenFrame
      title="Compare the numbers"
      intro="Go on only if your family's other device shows these same six digits."
      footer={confirmed ? cancel : answers}
    >
      <Card style={styles.digits}>
        <Text kind="word" centred testID="digits" maxFontSizeMultiplier={1.5}>
          {`${step.digits.slice(0, 3)} ${step.digits.slice(3)}`}
        </Text>
      </Card>
      {confirmed && <Banner message="Waiting for “They match” on the other device." />}
    </ScreenFrame>
  );
}

function TimedCode({ code, lastsMs, since }: { code: string; lastsMs: number; since: number }): ReactElement {
  const elapsed = Math.max(0, useNow(5000) - since);
  const left = count(Math.max(1, Math.ceil((lastsMs - elapsed) / 60_000)), 'minute');
  return <CodeCard purpose="pairing" code={code} note={`For one device. ${left} left.`} />;
}

const styles = StyleSheet.create({ digits: { paddingVertical: gap.xl } });
