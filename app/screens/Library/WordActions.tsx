import { useState, type ReactElement } from 'react';
import type { LibraryWord } from '@contract/library';
import type { Language } from '@contract/sounds';
import { SoundsSheet } from '@/components/SoundsSheet';
import { confirm, Row, RowGroup, Sheet } from '@/design-system';
import type { BankWord } from '@/domain/builder';
import { describeEffect, describeSounds } from '@/domain/therapist/wording';
import { deleteWord, listsUsing } from '@/stores/therapist';
import { useRecordWord } from './useRecordWord';

async function confirmDeletion(word: LibraryWord): Promise<void> {
  const message = `${describeEffect(listsUsing(word), 'delete') || 'No list uses it.'} This cannot be undone.`;
  if (await confirm({ title: `Delete “${word.text}”?`, message, yes: 'Delete', danger: true })) await deleteWord(word);
}

interface Props {
  word: BankWord;
  language: Language;
  onClose: () => void;
}

export function WordActions({ word, language, onClose }: Props): ReactElement {
  const record = useRecordWord(language);
  const [correcting, setCorrecting] = useState(false);
  if (correcting) return <SoundsSheet text={word.text} language={language} onClose={onClose} />;

  const { libraryWord } = word;
  const closeThen = (action: () => Promise<void>) => (): Promise<void> => {
    onClose();
    return action();
  };
  return (
    <Sheet title={word.text} onClose={onClose}>
      <RowGroup>
        <Row dense icon="edit" title="Sounds" detail={describeSounds(word)} onPress={() => setCorrecting(true)} />
        <Row
          dense
          icon="microphone"
          title={word.recorded ? 'Re-record' : 'Record now'}
          onPress={closeThen(() => record(word))}
        />
        {libraryWord && (
          <Row
            dense
            icon="delete"
            tone="danger"
            title="Delete"
            onPress={closeThen(() => confirmDeletion(libraryWord))}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
