import { useEffect, useState, type ReactElement } from 'react';
import { readQrPayload, readTypedCode, type CodePurpose, type CodeReading } from '@contract/codes';
import { hasCode } from '@/api/http';
import { Banner, Button, messageOf, showFailure, TextField, useGuardedPress } from '@/design-system';
import { useNow } from '@/hooks/useNow';
import { codeLock, lockLeftMs } from '@/stores/codeLock';
import { QrScanner } from './QrScanner';

interface Props {
  purpose: CodePurpose;
  action: string;
  /** Gets only well-formed codes. Its failure shows under the field. */
  onCode: (code: string) => Promise<unknown>;
}

const minutesAndSeconds = (ms: number): string => {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};

/** One field and one scanner for a six-character code, with the countdown after too many wrong ones. */
export function CodeEntry({ purpose, action, onCode }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);
  const [trying, setTrying] = useState(false);
  const lockLeft = lockLeftMs(codeLock.use(), useNow(1000));
  useEffect(() => void codeLock.load().catch(showFailure), []);

  async function submit(reading: CodeReading): Promise<void> {
    if (!reading.ok) return setError(reading.message);
    setTyped(reading.code);
    setError(undefined);
    setTrying(true);
    try {
      await onCode(reading.code);
    } catch (failure) {
      if (!hasCode(failure, 'code_entry_locked')) setError(messageOf(failure));
    }
    setTrying(false);
  }
  const { press: submitTyped } = useGuardedPress(() => submit(readTypedCode(typed)));
  const blocked = lockLeft > 0 || trying;

  return (
    <>
      {lockLeft > 0 && (
        <Banner message={`Too many wrong codes. Code entry is locked. Try again in ${minutesAndSeconds(lockLeft)}.`} />
      )}
      <TextField
        label="Six-character code"
        value={typed}
        error={error}
        readOnly={blocked}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => blocked || submitTyped()}
        onChangeText={(text) => {
          setTyped(text);
          setError(undefined);
        }}
      />
      <Button label={action} disabled={blocked} onPress={submitTyped} />
      <Button look="secondary" icon="qr" label="Scan QR code" disabled={blocked} onPress={() => setScanning(true)} />
      {scanning && (
        <QrScanner
          onClose={() => setScanning(false)}
          onScan={(payload) => {
            setScanning(false);
            void submit(readQrPayload(purpose, payload));
          }}
        />
      )}
    </>
  );
}
