import type { ReceivedList } from '@contract/link';
import { hasCode } from '@/api/http';
import { endLink, listsSince } from '@/api/link';
import { listFromTherapist } from '@/domain/records/receivedList';
import { children } from '@/stores/children';
import { changeFeed, feeds, links, type Feed } from '@/stores/links';
import { lists, readiness } from '@/stores/lists';
import { retryCode } from './codes';

const isLinked = (feed: Feed): boolean => links.get(feed.childId)?.therapist?.token === feed.id;
const isHeard = ({ state }: Feed): boolean => state === 'open' || state === 'adopted';

/** Follows the links, which a family device can also make, replace or end. */
export const matchFeedsToLinks = (): Promise<void> =>
  feeds.change((all) => {
    const adopted = links.all().flatMap(({ id: childId, therapist }): Feed[] => {
      if (!therapist || all.has(therapist.token) || !children.get(childId)) return [];
      const { token, label, settings } = therapist;
      return [{ id: token, childId, state: 'adopted', grant: { kind: 'child', label, settings }, incoming: [] }];
    });
    const replaced = [...all.values()].filter(
      (feed) => feed.grant?.kind === 'child' && isHeard(feed) && !isLinked(feed),
    );
    return { save: [...adopted, ...replaced.map((feed): Feed => ({ ...feed, state: 'leaving' }))] };
  });

/** A feed that is gone stays for as long as a link names it, since it is what says that the link has ended. */
export const forgetSpentFeeds = (): Promise<void> =>
  feeds.change((all) => ({
    remove: [...all.values()]
      .filter((feed) => feed.state === 'gone' && !feed.incoming.length && !isLinked(feed))
      .map(({ id }) => id),
  }));

async function take(feed: Feed, received: ReceivedList[]): Promise<void> {
  const arrived = received.map((list) => listFromTherapist(list, feed.childId, feed.id));
  const awaited = arrived.filter(({ id }) => {
    const known = lists.get(id);
    return !known || (feed.grant?.kind === 'list' && readiness(known).state !== 'ready');
  });
  // An adopted link's backlog is old news: the family has already chosen its active list.
  if (feed.state !== 'adopted' && awaited.length > 0) {
    await changeFeed(feed.id, ({ incoming }) => ({
      incoming: [...new Set([...incoming, ...awaited.map(({ id }) => id)])],
    }));
  }
  await lists.change((all) => ({ save: arrived.filter(({ id, childId }) => !all.has(id) && children.get(childId)) }));
}

async function readNews(token: string): Promise<void> {
  const listening = (): Feed | undefined => feeds.all().find((feed) => feed.id === token && isHeard(feed));
  for (let feed = listening(); feed; feed = listening()) {
    const { grant, cursor, more, lists: received } = await listsSince(token, feed.cursor);
    if (!listening()) return;
    await take(feed, received);
    // The cursor moves last, so an app that is closed half-way hears the same news again.
    const done = grant.kind === 'list' ? 'gone' : 'open';
    await changeFeed(token, ({ state }) => (state === 'leaving' ? {} : { grant, cursor, state: more ? state : done }));
    if (!more) return;
  }
}

/** Does whatever one token is waiting for: redeeming it, reading its news or giving it up. */
export async function attend(token: string): Promise<void> {
  try {
    await retryCode(token);
    await readNews(token);
    if (feeds.get(token)?.state !== 'leaving') return;
    await endLink(token);
  } catch (error) {
    // Only the server's own word ends a link.
    if (!hasCode(error, 'link_gone')) throw error;
  }
  await changeFeed(token, () => ({ state: 'gone' }));
}
