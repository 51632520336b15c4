import { useState, type ReactElement } from 'react';
import type { Language } from '@contract/sounds';
import { wordTextSchema } from '@contract/text';
import { SoundsSheet } from '@/components/SoundsSheet';
import { Button, Row, RowGroup, Sheet, TextField, useGuardedPress } from '@/design-system';
import { lookUpWord } from '@/domain/builder';
import { describeSounds } from '@/domain/therapist/wording';
import { useWordBank } from '@/stores/therapist';
import { useRecordWord } from './useRecordWord';

interface Props {
  initial: string;
  language: Language;
  onClose: () => void;
}

export function AddWordSheet({ initial, language, onClose }: Props): ReactElement {
  const bank = useWordBank(language);
  const recordWord = useRecordWord(language);
  const [typed, setTyped] = useState(initial);
  const [tried, setTried] = useState(false);
  const [correcting, setCorrecting] = useState(false);
  const { data: text, error } = wordTextSchema.safeParse(typed);
  const known = text ? lookUpWord(bank, text) : undefined;
  // A starter word takes the therapist's own spelling, capitals included.
  const word = known && text && !known.libraryWord ? { ...known, text } : known;

  const { press: record } = useGuardedPress(() => {
    if (!word) return setTried(true);
    onClose();
    return recordWord(word);
  });

  if (correcting && word)
    return <SoundsSheet text={word.text} language={language} onClose={() => setCorrecting(false)} />;
  return (
    <Sheet
      title="Add word"
      onClose={onClose}
      footer={<Button icon="microphone" label={word?.recorded ? 'Re-record' : 'Record'} onPress={record} />}
    >
      <TextField
        autoFocus
        label="Word"
        hint={word?.recorded ? 'This word is already in your library.' : 'Its target sounds are filled in as you type.'}
        error={tried ? error?.issues[0]?.message : undefined}
        value={typed}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={record}
        onChangeText={setTyped}
      />
      {word && (
        <RowGroup>
          <Row dense icon="edit" title="Sounds" detail={describeSounds(word)} onPress={() => setCorrecting(true)} />
        </RowGroup>
      )}
    </Sheet>
  );
}
