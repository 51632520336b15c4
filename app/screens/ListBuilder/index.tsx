import { useEffect, useState, type ReactElement } from 'react';
import { SoundsSheet } from '@/components/SoundsSheet';
import { TherapistStatus } from '@/components/TherapistStatus';
import { IconButton, Segments, withdrawOffer } from '@/design-system';
import { NO_FILTERS } from '@/domain/builder';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { BuilderFooter } from './BuilderFooter';
import type { Frame } from './frame';
import { ListOptions } from './ListOptions';
import { PreviewButton } from './PreviewButton';
import { SoundPicker } from './SoundPicker';
import { TickWords } from './TickWords';
import { TypeWords } from './TypeWords';
import { useAutosave } from './useAutosave';
import { useDraft } from './useDraft';
import { useWordActions } from './useWordActions';

const WAYS = [
  { value: 'tick', label: 'Tick words' },
  { value: 'type', label: 'Type the list' },
] as const;

const SAVE_STATES = { new: 'Saves itself', saved: 'Draft saved', failed: 'The last change is not saved' };

export function ListBuilderScreen({ route }: TherapistScreenProps<'ListBuilder'>): ReactElement {
  const draft = useDraft(route.params.listId, route.params.childId);
  const saveState = useAutosave(draft);
  const [actions, soundsOf] = useWordActions(draft);
  const { list, workings, child } = draft;
  const [way, setWay] = useState<'tick' | 'type'>(list.target || list.words.length === 0 ? 'tick' : 'type');
  const [choosing, setChoosing] = useState(false);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [optionsOpen, setOptionsOpen] = useState(false);
  useEffect(() => withdrawOffer, []);

  const frame: Frame = {
    props: {
      title: list.title,
      intro: [child && `For ${child.label}`, SAVE_STATES[saveState]].filter(Boolean).join(' · '),
      footer: list.words.length > 0 && <BuilderFooter draft={draft} onRecord={actions.record} />,
      actions: (
        <>
          <PreviewButton draft={draft} />
          <IconButton icon="edit" label="Title and options" onPress={() => setOptionsOpen(true)} />
        </>
      ),
    },
    top: (
      <>
        <TherapistStatus />
        <Segments label="Way to build the list" options={WAYS} value={way} onChange={setWay} />
      </>
    ),
  };

  const target = workings.chosen ?? list.target;
  return (
    <>
      {way === 'type' && <TypeWords {...{ frame, draft, actions }} />}
      {way === 'tick' &&
        (target && !choosing ? (
          <TickWords
            {...{ frame, draft, actions, target, filters }}
            onFilters={setFilters}
            onChangeSound={() => setChoosing(true)}
          />
        ) : (
          <SoundPicker {...{ frame, draft }} current={target} onDone={() => setChoosing(false)} />
        ))}
      {optionsOpen && <ListOptions draft={draft} onClose={() => setOptionsOpen(false)} />}
      {soundsOf !== undefined && (
        <SoundsSheet text={soundsOf} language={list.language} onClose={() => actions.showSounds(undefined)} />
      )}
    </>
  );
}
