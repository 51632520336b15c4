import { useState, type ReactElement } from 'react';
import { Button, EmptyState, ScreenFrame, Spinner } from '@/design-system';
import type { WordList } from '@/domain/records';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { useHistoryLoaded } from '@/stores/history';
import { lists, newestFirst, useList } from '@/stores/lists';
import { groupedRows } from '@/components/groupedRows';
import { ListActions } from './ListActions';
import { ListRow } from './ListRow';

export function ListsScreen({ navigation, route }: ParentScreenProps<'Lists'>): ReactElement | null {
  const { childId } = route.params;
  const child = useChildOrLeave(childId);
  const all = newestFirst([...lists.use().values()].filter((list) => list.childId === childId));
  const loaded = useHistoryLoaded();
  const [openId, setOpenId] = useState<string>();
  const open = useList(openId);
  if (!child) return null;

  const groupOf = ({ id, status }: WordList): string =>
    status === 'archived' ? 'Archived' : id === child.activeListId ? 'Active' : 'Other lists';
  const groups = ['Active', 'Other lists', 'Archived'].map((title) => ({
    title,
    items: all.filter((list) => groupOf(list) === title),
  }));

  return (
    <ScreenFrame
      title="Lists"
      intro={child.name}
      list={groupedRows(groups, (list) => (
        <ListRow list={list} onPress={() => setOpenId(list.id)} />
      ))}
      footer={<Button icon="add" label="New list" onPress={() => navigation.navigate('EnterWords', { childId })} />}
    >
      {all.length === 0 &&
        (loaded ? (
          <EmptyState icon="list" title="No lists yet" detail="Type, paste or scan the week's words." />
        ) : (
          <Spinner label="Loading lists" />
        ))}
      {open && <ListActions list={open} active={groupOf(open) === 'Active'} onClose={() => setOpenId(undefined)} />}
    </ScreenFrame>
  );
}
