import { useState, type ReactElement } from 'react';
import { LineSheet } from '@/components/LineSheet';
import { Button, EmptyState, IconButton, ScreenFrame } from '@/design-system';
import { childNameSchema } from '@/domain/records';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { newId } from '@/services/random';
import { children, nameChild } from '@/stores/children';
import { ChildCard } from './ChildCard';
import { StatusLines } from './StatusLines';

export function ChildrenScreen({ navigation }: ParentScreenProps<'Children'>): ReactElement {
  const all = [...children.use().values()].sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  const [addingId, setAddingId] = useState<string>();

  return (
    <ScreenFrame
      root
      title="Children"
      actions={<IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />}
      list={{
        data: all,
        keyExtractor: ({ id }) => id,
        renderItem: ({ item }) => <ChildCard child={item} />,
        initialNumToRender: 3,
      }}
      footer={
        <Button
          look={all.length ? 'secondary' : 'primary'}
          icon="add"
          label="Add child"
          onPress={() => setAddingId(newId())}
        />
      }
    >
      <StatusLines />
      {all.length === 0 && (
        <EmptyState icon="child" title="Add your first child" detail="A first name or a nickname is all it takes." />
      )}
      {addingId && (
        <LineSheet
          title="Add child"
          label="Name"
          autoCapitalize="words"
          schema={childNameSchema}
          onSave={(name) => nameChild(addingId, name)}
          onClose={() => setAddingId(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
