import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TherapistList } from '@contract/lists';
import { ListChooser } from '@/components/ListChooser';
import { TherapistListRow } from '@/components/TherapistListRow';
import { Row, RowGroup, Section } from '@/design-system';
import { subjectOf } from '@/domain/therapist/writes';
import { useFewAtATime } from '@/hooks/useFewAtATime';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { publishList, useListsSentTo, useUnsent, type CaseloadChild } from '@/stores/therapist';

const LATEST = 3;

function SentList({ list, childId }: { list: TherapistList; childId: string }): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const listId = list.id;
  const waiting = useUnsent(subjectOf({ type: 'assignment', childId, listId }));
  return (
    <TherapistListRow
      list={list}
      note={waiting ? 'Waiting to be sent' : undefined}
      onPress={() => navigation.navigate('PublishedList', { listId })}
    />
  );
}

export function SentLists({ child }: { child: CaseloadChild }): ReactElement {
  const { shown, showMore } = useFewAtATime(useListsSentTo(child.id), LATEST);
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title="Assigned lists">
      <RowGroup>
        {shown.map((list) => (
          <SentList key={list.id} list={list} childId={child.id} />
        ))}
        {showMore && <Row dense icon="unfold" title="Show earlier lists" onPress={showMore} />}
        <Row dense icon="send" title="Send an existing list" onPress={() => setChoosing(true)} />
      </RowGroup>
      {choosing && (
        <ListChooser
          title={`Send to ${child.label}`}
          leaveOut={child.assignedListIds}
          onChoose={(list) => publishList(list, [child.id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
