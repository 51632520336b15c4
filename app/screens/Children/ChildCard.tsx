import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NextStep } from '@/components/NextStep';
import { IncomingList } from '@/components/TherapistNews';
import { WeekView } from '@/components/WeekView';
import { Card, Disc, gap, Icon, Text, Touchable } from '@/design-system';
import { count } from '@/domain/plural';
import type { Child } from '@/domain/records';
import type { ParentNavigation } from '@/navigators/stacks/ParentStack/types';
import { useListToPlay } from '@/stores/lists';

export const ChildCard = memo(function ChildCard({ child }: { child: Child }): ReactElement {
  const navigation = useNavigation<ParentNavigation>();
  const list = useListToPlay(child);
  return (
    <Card role="group" aria-label={child.name} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('ChildDetail', { childId: child.id })} style={styles.summary}>
        <View style={styles.head}>
          <Disc symbol={[...child.name][0]?.toUpperCase() ?? ''} />
          <View style={styles.names}>
            <Text kind="section">{child.name}</Text>
            <Text kind="small" tone="quiet">
              {list ? `${list.title} · ${count(list.words.length, 'word')}` : 'No active list'}
            </Text>
          </View>
          <Icon name="forward" tone="quiet" />
        </View>
        <WeekView childId={child.id} />
      </Touchable>
      <IncomingList childId={child.id} />
      <NextStep child={child} list={list} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: gap.lg },
  summary: { gap: gap.lg },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  names: { flex: 1 },
});
