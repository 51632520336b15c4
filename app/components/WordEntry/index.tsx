import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SheetScanner } from '@/components/SheetScanner';
import { Banner, Button, messageOf, TextField, Wrap } from '@/design-system';
import { readTyped, withMoreText, withText, type TypedWords } from '@/domain/wordLists';
import { useLatest } from '@/hooks/useLatest';
import { copiedText } from '@/services/clipboard';
import { SetAside } from './SetAside';
import { SplitOffer } from './SplitOffer';

interface Props {
  value: TypedWords;
  onChange: (value: TypedWords) => void;
  /** Shown under the field while no limit is passed. */
  error?: string;
  /** The words, drawn by the caller between the field and the lines that were set aside. */
  children?: ReactNode;
}

/** Typing, pasting or scanning a whole list. */
export function WordEntry({ value, onChange, error, children }: Props): ReactElement {
  const [notice, setNotice] = useState<string>();
  const [scanning, setScanning] = useState(false);
  // Pasting and scanning take a while, and must add to the text as it is by then.
  const latest = useLatest({ value, onChange });

  function add(text: string): void {
    setNotice(undefined);
    latest.current?.onChange(withMoreText(latest.current.value, text));
  }
  const refuse = (failure: unknown): void => setNotice(messageOf(failure));

  return (
    <>
      <TextField
        multiline
        label="Words"
        placeholder="One a line, or with commas between"
        value={value.text}
        error={readTyped(value).limit ?? error}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={styles.field}
        onChangeText={(text) => {
          setNotice(undefined);
          onChange(withText(value, text));
        }}
      />
      <Wrap>
        <Button
          compact
          look="secondary"
          icon="paste"
          label="Paste"
          style={styles.action}
          onPress={() => copiedText().then(add, refuse)}
        />
        <Button
          compact
          look="secondary"
          icon="camera"
          label="Scan sheet"
          style={styles.action}
          onPress={() => setScanning(true)}
        />
      </Wrap>
      {scanning && (
        <SheetScanner
          onClose={() => setScanning(false)}
          onRead={(text, cause) => {
            setScanning(false);
            if (text) add(text);
            else setNotice(['No words found, type them instead', cause].filter(Boolean).join('. '));
          }}
        />
      )}
      {!!notice && <Banner kind="warning" message={notice} />}
      <SplitOffer value={value} onChange={onChange} />
      {children}
      <SetAside value={value} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  // A field that grew with its text would move the words from under the finger.
  field: { height: 152 },
  action: { flexGrow: 1 },
});
