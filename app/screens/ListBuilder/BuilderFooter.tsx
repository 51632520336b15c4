import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SendSheet } from '@/components/SendSheet';
import { Button, gap, Text, Wrap } from '@/design-system';
import type { BankWord } from '@/domain/builder';
import { describeCut } from '@/domain/builder/draft';
import { describeDuration } from '@/domain/duration';
import { clipMsOf, sessionLength } from '@/domain/listening';
import { count } from '@/domain/plural';
import { useClipBytes } from '@/stores/therapist';
import type { DraftAtWork } from './useDraft';

/** A spoken word with its margins, for one that is not recorded yet. */
const USUAL_CLIP_MS = 800;

interface Props {
  draft: DraftAtWork;
  onRecord: (words: BankWord[]) => void;
}

/** The count and the session's length, beside the next step: record what is missing, then send. */
export function BuilderFooter({ draft: { list, words, settings, child, limit }, onRecord }: Props): ReactElement {
  const navigation = useNavigation();
  const bytesOf = useClipBytes();
  const [sending, setSending] = useState(false);

  const unrecorded = words.filter(({ recorded }) => !recorded);
  const sizes = words.map(({ libraryWord }) => bytesOf(libraryWord?.audioFileId ?? ''));
  const length = sessionLength(
    sizes.map((bytes) => (bytes ? clipMsOf(bytes) : USUAL_CLIP_MS)),
    settings,
  );
  const warning = limit ?? describeCut(length, settings);

  return (
    <>
      {!!warning && (
        <Text kind="small" tone="accent" role="status">
          {warning}
        </Text>
      )}
      <Wrap>
        <View style={styles.summary}>
          <Text kind="row">{count(words.length, 'word')}</Text>
          <Text kind="small" tone="quiet">
            {unrecorded.length > 0 || length.cutShort ? '~' : ''}
            {describeDuration(length.ms / 1000)}
          </Text>
        </View>
        {unrecorded.length > 0 ? (
          <Button
            icon="microphone"
            label={`Record ${unrecorded.length} now`}
            style={styles.next}
            onPress={() => onRecord(unrecorded)}
          />
        ) : (
          <Button icon="send" label="Send" disabled={!!limit} style={styles.next} onPress={() => setSending(true)} />
        )}
      </Wrap>
      {sending && (
        <SendSheet
          list={list}
          childId={child?.id}
          onSent={() => navigation.goBack()}
          onClose={() => setSending(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  next: { flexGrow: 1, paddingHorizontal: gap.lg },
});
