import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { TherapistList } from '@contract/lists';
import { groupedRows } from '@/components/groupedRows';
import { confirmListDeletion } from '@/components/listDeletion';
import { TherapistHome } from '@/components/TherapistHome';
import { TherapistListRow } from '@/components/TherapistListRow';
import { IconButton } from '@/design-system';
import { SEARCH_ABOVE, searchLists } from '@/domain/therapist/search';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { newId } from '@/services/random';
import { duplicateList, useTherapistLists } from '@/stores/therapist';

function ListRow({ list }: { list: TherapistList }): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const { id: listId, title } = list;
  if (list.status === 'published')
    return <TherapistListRow list={list} onPress={() => navigation.navigate('PublishedList', { listId })} />;

  const duplicate = async (): Promise<void> =>
    navigation.navigate('ListBuilder', { listId: await duplicateList(list) });
  return (
    <TherapistListRow
      list={list}
      onPress={() => navigation.navigate('ListBuilder', { listId })}
      trailing={
        <>
          <IconButton plain icon="duplicate" label={`Duplicate ${title}`} onPress={duplicate} />
          <IconButton plain icon="delete" label={`Delete ${title}`} onPress={() => confirmListDeletion(list)} />
        </>
      }
    />
  );
}

export function TherapistListsScreen(): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const all = useTherapistLists();
  const [typed, setTyped] = useState('');
  const found = searchLists(all, typed);
  const groups = [
    { title: 'Drafts', items: found.filter(({ status }) => status === 'draft') },
    { title: 'Published', items: found.filter(({ status }) => status === 'published') },
  ];
  return (
    <TherapistHome
      title="Lists"
      shelf="lists"
      list={groupedRows(groups, (list) => (
        <ListRow list={list} />
      ))}
      search={
        all.length > SEARCH_ABOVE || typed ? { label: 'Search lists', value: typed, onChangeText: setTyped } : undefined
      }
      empty={{
        icon: 'list',
        title: 'Make your first list',
        detail: "Choose a sound and tick words, or type the week's list.",
      }}
      add={{ label: 'New list', onPress: () => navigation.navigate('ListBuilder', { listId: newId() }) }}
    />
  );
}
