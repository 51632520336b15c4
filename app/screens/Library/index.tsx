import { useMemo, useState, type ReactElement } from 'react';
import { groupedRows } from '@/components/groupedRows';
import { TherapistHome } from '@/components/TherapistHome';
import { Chip, IconButton, Row, Wrap } from '@/design-system';
import type { BankWord } from '@/domain/builder';
import { count } from '@/domain/plural';
import { LANGUAGE_NAMES } from '@/domain/sounds';
import { searchWords } from '@/domain/therapist/search';
import { groupBySound, inSpellingOrder } from '@/domain/therapist/soundGroups';
import { describeSounds } from '@/domain/therapist/wording';
import { useHearing } from '@/hooks/useHearing';
import { useLanguage, useWordBank } from '@/stores/therapist';
import { AddWordSheet } from './AddWordSheet';
import { SoundChooser } from './SoundChooser';
import { WordActions } from './WordActions';

export function LibraryScreen(): ReactElement {
  const language = useLanguage();
  const bank = useWordBank(language);
  const hear = useHearing();
  const [typed, setTyped] = useState('');
  const [sound, setSound] = useState<string>();
  const [open, setOpen] = useState<'add' | 'sounds' | BankWord>();
  const close = (): void => setOpen(undefined);

  const words = useMemo(() => inSpellingOrder(bank.words.filter(({ libraryWord }) => libraryWord)), [bank]);
  const bySound = useMemo(() => groupBySound(language, words), [language, words]);
  const chosen = bySound.find(({ id }) => id === sound);
  const searching = !!typed.trim();

  const list = useMemo(() => {
    const groups = searching ? [{ title: 'Found', words: searchWords(words, typed) }] : chosen ? [chosen] : bySound;
    const rows = new Map(words.map((word) => [word, { id: word.key, word }]));
    return groupedRows(
      groups.map((group) => ({
        title: group.title,
        note: count(group.words.length, 'word'),
        items: group.words.flatMap((word) => rows.get(word) ?? []),
      })),
      ({ word }) => {
        const audioId = word.libraryWord?.audioFileId;
        return (
          <Row
            dense
            title={word.text}
            detail={describeSounds(word) + (audioId ? '' : ' · Not recorded')}
            trailing={audioId && <IconButton icon="play" label={`Hear ${word.text}`} onPress={() => hear([audioId])} />}
            onPress={() => setOpen(word)}
          />
        );
      },
    );
  }, [words, bySound, chosen, searching, typed, hear]);

  return (
    <TherapistHome
      title="Library"
      shelf="library"
      list={list}
      search={words.length > 0 || typed ? { label: 'Search words', value: typed, onChangeText: setTyped } : undefined}
      empty={{
        icon: 'library',
        title: 'Record your first word',
        detail: `Each word that you record in ${LANGUAGE_NAMES[language]} is kept here, for use in any list.`,
      }}
      add={{ label: 'Add word', onPress: () => setOpen('add') }}
    >
      {bySound.length > 1 && !searching && (
        <Wrap>
          <Chip
            icon="unfold"
            label={chosen ? `Sound: ${chosen.title}` : 'All sounds'}
            onPress={() => setOpen('sounds')}
          />
        </Wrap>
      )}
      {open === 'add' && <AddWordSheet initial={list.data.length ? '' : typed} language={language} onClose={close} />}
      {open === 'sounds' && <SoundChooser groups={bySound} chosen={chosen?.id} onChoose={setSound} onClose={close} />}
      {typeof open === 'object' && <WordActions word={open} language={language} onClose={close} />}
    </TherapistHome>
  );
}
