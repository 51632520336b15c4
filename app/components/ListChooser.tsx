import { useState, type ReactElement } from 'react';
import type { TherapistList } from '@contract/lists';
import { EmptyState, Row, RowGroup, Sheet, TextField } from '@/design-system';
import { searchLists } from '@/domain/therapist/search';
import { useFewAtATime } from '@/hooks/useFewAtATime';
import { useTherapistLists } from '@/stores/therapist';
import { TherapistListRow } from './TherapistListRow';

interface Props {
  title: string;
  leaveOut?: readonly string[];
  /** The sheet closes once this has succeeded. */
  onChoose: (list: TherapistList) => unknown;
  onClose: () => void;
}

/** Offers the therapist's published lists. */
export function ListChooser({ title, leaveOut, onChoose, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const offered = useTherapistLists().filter(({ id, status }) => status === 'published' && !leaveOut?.includes(id));
  const { shown, showMore } = useFewAtATime(searchLists(offered, typed));
  const choose = async (list: TherapistList): Promise<void> => {
    await onChoose(list);
    onClose();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {(showMore || !!typed) && <TextField search label="Search lists" value={typed} onChangeText={setTyped} />}
      {shown.length === 0 && (
        <EmptyState
          icon="list"
          title="No list to choose"
          detail={typed ? 'Try another search.' : 'Publish a new list first.'}
        />
      )}
      <RowGroup>
        {shown.map((list) => (
          <TherapistListRow key={list.id} list={list} onPress={() => choose(list)} />
        ))}
        {showMore && <Row dense icon="unfold" title="Show more" onPress={showMore} />}
      </RowGroup>
    </Sheet>
  );
}
