import { useEffect, useState, type ReactElement } from 'react';
import { ScreenFrame, showFailure, Spinner } from '@/design-system';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { useList } from '@/stores/lists';
import { unsavedLists } from '@/stores/typedWords';
import { ListForm } from './ListForm';

export function EnterWordsScreen({ navigation, route }: ParentScreenProps<'EnterWords'>): ReactElement | null {
  const { childId, listId } = route.params;
  const child = useChildOrLeave(childId);
  const list = useList(listId);
  const title = listId ? 'Edit words' : 'Enter words';
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    void unsavedLists
      .load()
      .catch(showFailure)
      .then(() => setLoaded(true));
  }, []);

  if (!child) return null;
  if (!loaded) {
    return (
      <ScreenFrame title={title} intro={child.name}>
        <Spinner label="Loading" />
      </ScreenFrame>
    );
  }
  return (
    <ListForm
      heading={title}
      child={child}
      list={list}
      onSaved={(id, recorded) => (recorded ? navigation.goBack() : navigation.replace('Record', { listId: id }))}
    />
  );
}
