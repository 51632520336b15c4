import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Banner, Button, EmptyState, IconButton, messageOf, ScreenFrame, Spinner, TextField } from '@/design-system';
import type { ShelfName } from '@/domain/therapist/writes';
import type { TherapistNavigation } from '@/navigators/stacks/TherapistStack/types';
import { useSessionExpired, useShelfLoaded, useShelfQuery } from '@/stores/therapist';
import { KeptAsideNotice } from './KeptAsideNotice';
import { TherapistStatus } from './TherapistStatus';

function FirstLoad({ shelf }: { shelf: ShelfName }): ReactElement | null {
  const { error, isFetching, refetch } = useShelfQuery(shelf);
  if (useSessionExpired()) return null;
  if (!error || isFetching) return <Spinner label={`Loading your ${shelf}`} />;
  return (
    <Banner kind="offline" message={`Your ${shelf} could not be loaded. ${messageOf(error)}`}>
      <Button compact look="secondary" label="Try again" onPress={refetch} />
    </Banner>
  );
}

interface Props<Item> {
  title: string;
  shelf: ShelfName;
  list: NonNullable<ComponentProps<typeof ScreenFrame<Item>>['list']>;
  /** Left out while there is too little to search. */
  search?: { label: string; value: string; onChangeText: (text: string) => void };
  empty: ComponentProps<typeof EmptyState>;
  add: { label: string; onPress: () => unknown };
  children?: ReactNode;
}

/** The frame of the three tabs. */
export function TherapistHome<Item>({ title, shelf, list, search, empty, add, children }: Props<Item>): ReactElement {
  const navigation = useNavigation<TherapistNavigation>();
  const loaded = useShelfLoaded(shelf);
  const sought = search?.value.trim();
  return (
    <ScreenFrame
      root
      underTabs
      title={title}
      list={list}
      actions={<IconButton icon="settings" label="Settings" onPress={() => navigation.navigate('Settings')} />}
      footer={<Button icon="add" {...add} />}
    >
      <KeptAsideNotice />
      <TherapistStatus />
      {search && <TextField search {...search} />}
      {!loaded && <FirstLoad shelf={shelf} />}
      {loaded &&
        !list.data?.length &&
        (sought ? (
          <EmptyState icon="search" title="Nothing found" detail={`Nothing here matches “${sought}”.`} />
        ) : (
          <EmptyState {...empty} />
        ))}
      {children}
    </ScreenFrame>
  );
}
