import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';
import { Button, Sheet, TextField, useGuardedPress } from '@/design-system';

interface Props {
  title: string;
  label: string;
  hint?: string;
  initial?: string;
  schema: ZodType<string>;
  action?: string;
  autoCapitalize?: 'none' | 'sentences' | 'words';
  /** The sheet closes once this has succeeded. Until then it keeps the text. */
  onSave: (text: string) => unknown;
  onClose: () => void;
}

/** Asks for one line of text: a name, a label, a title or a word. */
export function LineSheet(props: Props): ReactElement {
  const { title, label, hint, initial = '', schema, action = 'Save', autoCapitalize = 'none', onSave, onClose } = props;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();

  const { press: save } = useGuardedPress(async () => {
    const checked = schema.safeParse(text);
    if (!checked.success) return setError(checked.error.issues[0]?.message);
    await onSave(checked.data);
    onClose();
  });

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label={action} onPress={save} />}>
      <TextField
        autoFocus
        label={label}
        hint={hint}
        error={error}
        value={text}
        autoCapitalize={autoCapitalize}
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={save}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </Sheet>
  );
}
