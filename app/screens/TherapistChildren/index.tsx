import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { ChildLabelSheet } from '@/components/ChildLabelSheet';
import { groupedRows } from '@/components/groupedRows';
import { TherapistHome } from '@/components/TherapistHome';
import { Disc, Row } from '@/design-system';
import { SEARCH_ABOVE, searchChildren } from '@/domain/therapist/search';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { addCaseloadChild, useCaseload } from '@/stores/therapist';

export function TherapistChildrenScreen(): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const all = useCaseload();
  const [typed, setTyped] = useState('');
  const [adding, setAdding] = useState(false);
  const open = (childId: string): void => navigation.navigate('Child', { childId });

  return (
    <TherapistHome
      title="Children"
      shelf="children"
      list={groupedRows([{ items: searchChildren(all, typed) }], ({ id, label }) => (
        <Row title={label} leading={<Disc symbol={[...label][0]?.toUpperCase() ?? ''} />} onPress={() => open(id)} />
      ))}
      search={
        all.length > SEARCH_ABOVE || typed
          ? { label: 'Search children', value: typed, onChangeText: setTyped }
          : undefined
      }
      empty={{
        icon: 'children',
        title: 'Add your first child',
        detail: 'Link a family once, and every list that you send arrives by itself.',
      }}
      add={{ label: 'Add child', onPress: () => setAdding(true) }}
    >
      {adding && (
        <ChildLabelSheet
          onSave={async (label) => open(await addCaseloadChild(label))}
          onClose={() => setAdding(false)}
        />
      )}
    </TherapistHome>
  );
}
