import type { ReactElement } from 'react';
import { Banner, Button } from '@/design-system';
import { changeFeed, feeds, useFeedsOf } from '@/stores/links';
import { useList, useReadiness } from '@/stores/lists';
import type { WordList } from '@/domain/records';
import { DownloadProgress } from './DownloadProgress';

/** Codes that were entered without a connection, and what became of them. */
export function WaitingCodes({ childId }: { childId: string }): ReactElement[] {
  return useFeedsOf(childId).flatMap(({ id, state, code, refusal }) => {
    if (state === 'waiting') {
      return (
        <Banner key={id} kind="offline" message={`Code ${code} is waiting to be checked. Will sync when online.`}>
          <Button
            compact
            look="secondary"
            label="Cancel code"
            onPress={() => changeFeed(id, () => ({ state: 'leaving' }))}
          />
        </Banner>
      );
    }
    if (state !== 'refused') return [];
    return (
      <Banner key={id} kind="failure" message={`${code}: ${refusal}`}>
        <Button compact look="secondary" label="Dismiss" onPress={() => feeds.remove([id])} />
      </Banner>
    );
  });
}

/** The newest list on its way, while the last one still plays. */
export function IncomingList({ childId }: { childId: string }): ReactElement | null {
  const list = useList(
    useFeedsOf(childId)
      .flatMap(({ incoming }) => incoming)
      .at(-1),
  );
  return list && list.status !== 'archived' ? <Incoming list={list} /> : null;
}

function Incoming({ list }: { list: WordList }): ReactElement | null {
  return useReadiness(list).state === 'ready' ? null : <DownloadProgress list={list} />;
}
