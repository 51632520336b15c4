import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListSummary } from '@/components/ListSummary';
import { IncomingList } from '@/components/TherapistNews';
import { WeekView } from '@/components/WeekView';
import { Card, gap, Text } from '@/design-system';
import type { WordList } from '@/domain/records';

export function ActiveList({ childId, list }: { childId: string; list: WordList | undefined }): ReactElement {
  return (
    <Card style={{ gap: gap.lg }}>
      {list ? (
        <ListSummary list={list} />
      ) : (
        <View>
          <Text kind="section" level={2}>
            No active list
          </Text>
          <Text tone="quiet">Enter the week's words, or link your therapist to get them already recorded.</Text>
        </View>
      )}
      <WeekView childId={childId} />
      <IncomingList childId={childId} />
    </Card>
  );
}
