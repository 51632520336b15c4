import type { ReactElement } from 'react';
import { View } from 'react-native';
import { gap, ProgressBar, Text } from '@/design-system';
import type { WordList } from '@/domain/records';
import { useWithheld } from '@/stores/arrivals/downloads';
import { useReadiness } from '@/stores/lists';

export function DownloadProgress({ list }: { list: WordList }): ReactElement {
  const { present } = useReadiness(list);
  if (useWithheld((withheld) => withheld.has(list.id))) {
    return (
      <Text kind="small" tone="danger">
        “{list.title}” can no longer be downloaded. Ask your therapist for a new code, or archive the list.
      </Text>
    );
  }
  return (
    <View style={{ gap: gap.sm }}>
      <Text kind="small" tone="quiet">
        Downloading “{list.title}”: {present} of {list.words.length}
      </Text>
      <ProgressBar label={`Downloading ${list.title}`} value={present} max={list.words.length} />
    </View>
  );
}
