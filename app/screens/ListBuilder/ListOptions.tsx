import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { listTitleSchema } from '@contract/text';
import { LineSheet } from '@/components/LineSheet';
import { confirmListDeletion } from '@/components/listDeletion';
import { Row, RowGroup, Sheet, showToast } from '@/design-system';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { duplicateList, useTherapistList } from '@/stores/therapist';
import { LanguageChoice } from './LanguageChoice';
import type { DraftAtWork } from './useDraft';

export function ListOptions({ draft, onClose }: { draft: DraftAtWork; onClose: () => void }): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const { list, change, child } = draft;
  const stored = useTherapistList(list.id);
  const [renaming, setRenaming] = useState(false);

  async function duplicate(): Promise<void> {
    const listId = await duplicateList(list);
    onClose();
    navigation.replace('ListBuilder', { listId, childId: child?.id });
    showToast('This is the copy. The first draft is in Lists.');
  }

  async function remove(): Promise<void> {
    onClose();
    if (stored && (await confirmListDeletion(stored))) navigation.goBack();
  }

  if (renaming) {
    return (
      <LineSheet
        title="Title"
        label="Title"
        hint="Families see the title, so leave names out of it."
        initial={list.title}
        schema={listTitleSchema}
        onSave={(ownTitle) => change((workings) => ({ ...workings, ownTitle }))}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title="Title and options" onClose={onClose}>
      <LanguageChoice draft={draft} />
      <RowGroup>
        <Row dense icon="edit" title="Title" detail={list.title} onPress={() => setRenaming(true)} />
        {stored && <Row dense icon="duplicate" title="Duplicate" onPress={duplicate} />}
        {stored && <Row dense icon="delete" tone="danger" title="Delete draft" onPress={remove} />}
      </RowGroup>
    </Sheet>
  );
}
