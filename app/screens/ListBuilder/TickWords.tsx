import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Target } from '@contract/sounds';
import { groupedRows, type RowsGroup } from '@/components/groupedRows';
import { Banner, Button, gap, ScreenFrame, showToast, TextField, timing, useGuardedPress, Wrap } from '@/design-system';
import { explainFew, findWords, lookUpWord, type BankWord, type Filters, type WordQuery } from '@/domain/builder';
import { addWords, pickWords, textsOf, undoPick, type Workings } from '@/domain/builder/draft';
import { count } from '@/domain/plural';
import { readWordList } from '@/domain/wordLists';
import { countFilters, FiltersSheet } from './FiltersSheet';
import type { Frame } from './frame';
import { TargetBar } from './TargetBar';
import type { DraftAtWork } from './useDraft';
import { useSteadyTarget } from './useSteadyTarget';
import type { WordActions } from './useWordActions';
import { TickedWords, TickRow } from './WordRow';

interface Props {
  frame: Frame;
  draft: DraftAtWork;
  actions: WordActions;
  target: Target;
  filters: Filters;
  onFilters: (filters: Filters) => void;
  onChangeSound: () => void;
}

interface Item {
  id: string;
  word: BankWord;
  onTop: boolean;
}

function groupsOf(onTop: BankWord[], found: BankWord[]): RowsGroup<Item>[] {
  const group = (title: string, words: BankWord[], top = false): RowsGroup<Item> => ({
    title,
    note: top ? undefined : count(words.length, 'word'),
    // Rows are known by their place, so that another position or search reuses them.
    items: words.map((word, place) => ({ id: String(place), word, onTop: top })),
  });
  const shown = new Set(onTop);
  const others = found.filter((word) => !shown.has(word));
  return [
    group('In this list', onTop, true),
    group(
      'Recorded',
      others.filter(({ recorded }) => recorded),
    ),
    group(
      'Not recorded yet',
      others.filter(({ recorded }) => !recorded),
    ),
  ];
}

export function TickWords({ frame, draft, actions, target, filters, onFilters, onChangeSound }: Props): ReactElement {
  const { bank, change, had, list, words, workings } = draft;
  const [typedSearch, setSearch] = useState('');
  const search = useDeferredValue(typedSearch).trim();
  const pickedAt = useRef(0);
  const [filtering, setFiltering] = useState(false);
  // The list's words gather on top whenever the rows change anyway. A tick alone moves nothing.
  const [gathered, setGathered] = useState(textsOf(workings));
  const apply = (next: (workings: Workings) => Workings): void => setGathered(textsOf(change(next)));

  const { found, shortage } = useMemo(() => {
    const query = { target, filters, search };
    return { found: findWords(bank, query).map(({ word }) => word), shortage: explainFew(bank, query) };
  }, [bank, target, filters, search]);
  const groups = useMemo(
    () => groupsOf(search ? [] : gathered.map((text) => lookUpWord(bank, text)), found),
    [bank, found, gathered, search],
  );
  const ticked = useMemo(() => new Set(words), [words]);
  const unlisted = search && !found.includes(lookUpWord(bank, search));

  function narrow(query: Required<Omit<WordQuery, 'search'>>): void {
    onFilters(query.filters);
    apply((now) => ({ ...now, chosen: query.target, offered: [] }));
  }

  function pick(): void {
    // A double tap must not throw the best twelve away.
    if (Date.now() - pickedAt.current < timing.settleMs) return;
    const before = workings;
    apply((now) => pickWords({ ...now, chosen: target }, bank, { target, filters }, [...had]));
    setSearch('');
    pickedAt.current = Date.now();
    const undo = (): void => apply((now) => undoPick(now, before));
    if (before.picked.length > 0) showToast('Picked other words', { label: 'Undo', onPress: undo });
  }

  const { press: addSought } = useGuardedPress(() => {
    const reading = readWordList(typedSearch);
    if (reading.limit) throw new Error(reading.limit);
    const texts = reading.words.length > 0 ? reading.words : [typedSearch];
    apply((now) =>
      addWords(
        now,
        texts.map((text) => lookUpWord(bank, text).text),
      ),
    );
    setSearch('');
  });

  const listTarget = useSteadyTarget(list.target);
  const rows = useMemo(
    () =>
      groupedRows(groups, ({ word, onTop }) => (
        <TickRow word={word} target={onTop ? listTarget : target} had={had.has(word.key)} actions={actions} />
      )),
    [groups, listTarget, target, had, actions],
  );
  const active = countFilters(filters);

  return (
    <TickedWords value={ticked}>
      <ScreenFrame {...frame.props} list={{ ...rows, initialNumToRender: 6 }}>
        {frame.top}
        <View style={styles.controls}>
          <TargetBar
            language={list.language}
            target={target}
            onChangeSound={onChangeSound}
            onPosition={(position) => narrow({ target: { ...target, position }, filters })}
          />
          <Wrap>
            <Button
              compact
              look={words.length ? 'secondary' : 'primary'}
              icon="pick"
              label="Pick for me"
              style={styles.wide}
              onPress={pick}
            />
            <Button
              compact
              look="secondary"
              icon="filter"
              label={active ? `Filters (${active})` : 'Filters'}
              onPress={() => setFiltering(true)}
            />
          </Wrap>
          <TextField
            search
            label="Search or add a word"
            value={typedSearch}
            returnKeyType="done"
            // Half a word that still has matches is a search, and Done only puts the keyboard away.
            onSubmitEditing={unlisted && found.length > 0 ? undefined : addSought}
            onChangeText={(text) => {
              setSearch(text);
              if (!text) setGathered(textsOf(workings));
            }}
          />
          {!!unlisted && (
            <Button compact look="secondary" icon="add" label={`Add “${search.slice(0, 60)}”`} onPress={addSought} />
          )}
        </View>
        {shortage && (
          <Banner message={shortage.message}>
            <Button
              compact
              look="secondary"
              label={`Show ${count(shortage.count, 'word')}`}
              onPress={() => narrow(shortage.lifted)}
            />
          </Banner>
        )}
        {filtering && (
          <FiltersSheet
            bank={bank}
            target={target}
            initial={filters}
            onClose={(chosen) => {
              setFiltering(false);
              narrow({ target, filters: chosen });
            }}
          />
        )}
      </ScreenFrame>
    </TickedWords>
  );
}

const styles = StyleSheet.create({
  controls: { gap: gap.sm },
  wide: { flexGrow: 1 },
});
