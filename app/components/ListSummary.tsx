import type { ReactElement } from 'react';
import { View } from 'react-native';
import { gap, Text } from '@/design-system';
import type { WordList } from '@/domain/records';
import { describeReadiness } from '@/domain/records/readiness';
import { useReadiness } from '@/stores/lists';

export function ListSummary({ list }: { list: WordList }): ReactElement {
  const readiness = useReadiness(list);
  return (
    <View style={{ gap: gap.xs }}>
      <Text kind="section" level={2}>
        {list.title}
      </Text>
      <Text kind="small" tone="quiet">
        {describeReadiness(list, readiness)}
      </Text>
      <Text numberOfLines={4}>{list.words.map(({ text }) => text).join(', ')}</Text>
    </View>
  );
}
