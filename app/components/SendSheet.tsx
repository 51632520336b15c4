import { useState, type ReactElement } from 'react';
import { Button, Row, RowGroup, Sheet, showToast, Text, TextField } from '@/design-system';
import { count } from '@/domain/plural';
import { searchChildren } from '@/domain/therapist/search';
import { nameAll } from '@/domain/therapist/wording';
import { toggled } from '@/domain/toggled';
import { useFewAtATime } from '@/hooks/useFewAtATime';
import {
  addCaseloadChild,
  publishList,
  useCaseload,
  useTherapistList,
  type CaseloadChild,
  type Draft,
} from '@/stores/therapist';
import { ChildLabelSheet } from './ChildLabelSheet';

interface Props {
  /** A draft whose words are all recorded, saved or not, or a published list. */
  list: Draft;
  /** Opens with this child ticked. */
  childId?: string;
  /** Called in place of `onClose` once the list is published and queued. The sheet has shown a toast by then. */
  onSent: (childIds: string[]) => void;
  onClose: () => void;
}

function describeSent(title: string, children: CaseloadChild[]): string {
  if (children.length === 0) return `“${title}” is published.`;
  const labels = (some: CaseloadChild[]): string => nameAll(some.map(({ label }) => label));
  const unlinked = children.filter(({ linkedAt }) => !linkedAt);
  const reminder =
    unlinked.length > 0 ? ` For ${labels(unlinked)}, it arrives once you have handed over the code.` : '';
  return `${labels(children)} will get “${title}”.${reminder}`;
}

/** Publishes a list and sends it to the ticked children, in one step. */
export function SendSheet({ list, childId, onSent, onClose }: Props): ReactElement {
  const caseload = useCaseload();
  const stored = useTherapistList(list.id);
  const [published] = useState(stored?.status === 'published');
  const [ticked, setTicked] = useState(childId ? [childId] : []);
  // The child that the list is for, and any added here, stay on top.
  const [onTop, setOnTop] = useState(ticked);
  const [adding, setAdding] = useState(false);
  const [typed, setTyped] = useState('');
  const rank = ({ id }: CaseloadChild): number => Number(!onTop.includes(id));
  const { shown, showMore } = useFewAtATime([...searchChildren(caseload, typed)].sort((a, b) => rank(a) - rank(b)));
  const chosen = caseload.filter(({ id }) => ticked.includes(id));

  async function send(children: CaseloadChild[]): Promise<void> {
    const ids = children.map(({ id }) => id);
    await publishList(list, ids);
    showToast(describeSent(list.title, children));
    onSent(ids);
  }

  async function add(label: string): Promise<void> {
    const id = await addCaseloadChild(label);
    setTicked([...ticked, id]);
    setOnTop([...onTop, id]);
    setTyped('');
  }

  if (adding) return <ChildLabelSheet onSave={add} onClose={() => setAdding(false)} />;

  const toggle = (id: string): void => setTicked((ids) => toggled(ids, id));
  const recipients = chosen.length === 1 ? chosen[0]?.label : count(chosen.length, 'child', 'children');
  return (
    <Sheet
      title={`Send “${list.title}”`}
      onClose={onClose}
      footer={
        <>
          <Button
            icon="send"
            label={chosen.length ? `Send to ${recipients}` : 'Send'}
            disabled={!chosen.length}
            onPress={() => send(chosen)}
          />
          {!published && <Button look="plain" label="Publish without sending" onPress={() => send([])} />}
        </>
      }
    >
      {!published && (
        <Text kind="small" tone="quiet">
          Publishing fixes the words and recordings. A later edit makes a new draft.
        </Text>
      )}
      {(showMore || !!typed) && <TextField search label="Search children" value={typed} onChangeText={setTyped} />}
      <RowGroup>
        {shown.map(({ id, label, linkedAt, assignedListIds }) =>
          published && assignedListIds.includes(list.id) && !ticked.includes(id) ? (
            <Row key={id} dense icon="done" title={label} detail="Already has this list" />
          ) : (
            <Row
              key={id}
              dense
              title={label}
              detail={linkedAt ? 'Family linked' : 'No family linked yet'}
              checked={ticked.includes(id)}
              onPress={() => toggle(id)}
            />
          ),
        )}
        {showMore && <Row dense icon="unfold" title="Show more" onPress={showMore} />}
        <Row dense icon="add" title="Add child" onPress={() => setAdding(true)} />
      </RowGroup>
    </Sheet>
  );
}
