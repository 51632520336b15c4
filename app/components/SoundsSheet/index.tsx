import { useState, type ReactElement } from 'react';
import { ownSoundNameSchema, type Language, type SoundsFrom } from '@contract/sounds';
import { wordKey } from '@contract/text';
import { LineSheet } from '@/components/LineSheet';
import { Button, Card, Chip, Section, Sheet, Text, Wrap } from '@/design-system';
import { lookUpWord, ownSoundNames } from '@/domain/builder';
import { pronounce, transcribe } from '@/domain/sounds';
import { toggled } from '@/domain/toggled';
import { saveSounds, useWordBank } from '@/stores/therapist';
import { PhoneEditor } from './PhoneEditor';

const SOURCES: Record<SoundsFrom | 'unsaved', string> = {
  unsaved: 'Changed. Save to keep it.',
  dictionary: 'Filled in for you.',
  guess: 'A guess from the spelling. Check it, then save.',
  therapist: 'Set by you.',
};

interface Props {
  /** Any word, in the library or not. */
  text: string;
  language: Language;
  onClose: () => void;
}

const spell = (phones: readonly string[]): string => phones.join(' ');

/** Shows a word's sounds and lets the therapist correct them. Saving keeps them in the library. */
export function SoundsSheet({ text, language, onClose }: Props): ReactElement {
  const bank = useWordBank(language);
  const word = lookUpWord(bank, text);
  const [phones, setPhones] = useState(word.phones);
  const [tags, setTags] = useState(word.ownSounds);
  const [step, setStep] = useState<'correcting' | 'naming'>();

  const read = pronounce(language, text);
  const offered = [read.phones, ...read.alternatives, word.phones, phones].filter(({ length }) => length > 0);
  const ways = [...new Map(offered.map((way) => [spell(way), way])).values()];
  const names = [...new Set([...ownSoundNames(bank), ...tags])].sort();
  const corrected = spell(phones) !== spell(word.phones);
  const source = corrected ? 'unsaved' : word.soundsFrom;

  async function save(): Promise<void> {
    // Saving a guess as it stands says that it is right.
    const settled = corrected || (source === 'guess' && phones.length > 0);
    if (settled || tags !== word.ownSounds)
      await saveSounds(language, word.text, { phones: settled ? phones : undefined, ownSounds: tags });
    onClose();
  }

  function addTag(typed: string): void {
    const name = names.find((known) => wordKey(known) === wordKey(typed)) ?? typed;
    if (!tags.includes(name)) setTags([...tags, name]);
  }

  if (step === 'naming')
    return (
      <LineSheet
        title="A sound of your own"
        label="Name of the sound"
        hint="Such as “rolled r”. It becomes a target in the list builder."
        action="Add"
        schema={ownSoundNameSchema}
        onSave={addTag}
        onClose={() => setStep(undefined)}
      />
    );

  if (step === 'correcting') {
    const done = (edited: readonly string[]): void => {
      setPhones(edited);
      setStep(undefined);
    };
    return <PhoneEditor text={word.text} language={language} initial={phones} onDone={done} />;
  }

  return (
    <Sheet title={`Sounds of “${word.text}”`} onClose={onClose} footer={<Button label="Save" onPress={save} />}>
      <Card>
        <Text kind="title">{phones.length ? transcribe(phones) : 'No sounds'}</Text>
        <Text kind="small" tone={source === 'guess' || corrected ? 'accent' : 'quiet'}>
          {phones.length ? SOURCES[source] : 'Add its sounds, or tag it with a sound of your own.'}
        </Text>
        <Button compact look="secondary" icon="edit" label="Correct the sounds" onPress={() => setStep('correcting')} />
      </Card>
      {ways.length > 1 && (
        <Section title="Ways to say it">
          <Wrap role="radiogroup" aria-label="Ways to say it">
            {ways.map((way) => (
              <Chip
                key={spell(way)}
                role="radio"
                label={transcribe(way)}
                selected={spell(way) === spell(phones)}
                onPress={() => setPhones(way)}
              />
            ))}
          </Wrap>
        </Section>
      )}
      <Section title="Your own sounds">
        <Wrap>
          {names.map((name) => (
            <Chip key={name} label={name} selected={tags.includes(name)} onPress={() => setTags(toggled(tags, name))} />
          ))}
          <Chip label="Name a sound" icon="add" onPress={() => setStep('naming')} />
        </Wrap>
      </Section>
    </Sheet>
  );
}
