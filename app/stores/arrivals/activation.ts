import { notifications } from '@/services/notifications';
import { children, setActiveList } from '@/stores/children';
import { changeFeed, feeds } from '@/stores/links';
import { useIsListening } from '@/stores/listening';
import { lists, readiness } from '@/stores/lists';

/** Makes each child's newest downloaded arrival the active list, and says so. Never during a session. */
export async function activateArrivals(): Promise<void> {
  for (const { id: token, childId, incoming } of feeds.all()) {
    const child = children.get(childId);
    const settled = incoming
      .flatMap((id) => lists.get(id) ?? [])
      .filter((list) => list.status === 'archived' || readiness(list).state === 'ready');
    if (!child || settled.length === 0 || useIsListening.getState()) continue;

    const newest = settled.filter(({ status }) => status !== 'archived').at(-1);
    if (newest) await setActiveList(childId, newest.id);
    // Older arrivals still download, but must not take the newest one's place.
    const left = (ids: string[]): string[] =>
      ids.slice(ids.indexOf(newest?.id ?? '') + 1).filter((id) => !settled.some((list) => list.id === id));
    await changeFeed(token, (feed) => ({ incoming: left(feed.incoming) }));
    if (newest)
      await notifications.show({
        childId,
        title: `New words for ${child.name}`,
        body: `“${newest.title}” is ready to play.`,
      });
  }
}
