import { z } from 'zod';
import { codeSchema } from '@contract/codes';
import { cursorSchema, deviceTokenSchema, idSchema } from '@contract/ids';
import { grantSchema } from '@contract/link';
import { linkSchema, type Link } from '@/domain/records';
import { createCollection } from '@/stores/records/collection';
import { createFamilyCollection } from '@/stores/records/familyCollection';

export const links = createFamilyCollection({ name: 'link', schema: linkSchema });

/** What this device has heard from the server about one token. Each family device keeps its own. */
const feedSchema = z.object({
  id: deviceTokenSchema,
  childId: idSchema,
  /** `adopted`: a family device made the link, and its backlog is unread. `leaving`: the server has yet to be told. */
  state: z.enum(['waiting', 'refused', 'adopted', 'open', 'leaving', 'gone']),
  refusal: z.string().optional(),
  /** The code to redeem, while waiting. */
  code: codeSchema.optional(),
  grant: grantSchema.optional(),
  cursor: cursorSchema.optional(),
  /** Lists that become active once they have downloaded, oldest first. */
  incoming: z.array(idSchema),
});
export type Feed = z.infer<typeof feedSchema>;

export const feeds = createCollection({ name: 'feed', schema: feedSchema });

export type LinkedTherapist = NonNullable<Link['therapist']>;

function latest(link: Link | undefined, feed: Feed | undefined): LinkedTherapist | undefined {
  if (!link?.therapist || feed?.state === 'gone' || feed?.state === 'leaving') return undefined;
  if (feed?.grant?.kind !== 'child') return link.therapist;
  return { token: link.therapist.token, label: feed.grant.label, settings: feed.grant.settings };
}

export function linkedTherapist(childId: string): LinkedTherapist | undefined {
  const link = links.get(childId);
  return latest(link, feeds.get(link?.therapist?.token ?? ''));
}

export function useLinkedTherapist(childId: string): LinkedTherapist | undefined {
  const link = links.use((all) => all.get(childId));
  const feed = feeds.use((all) => all.get(link?.therapist?.token ?? ''));
  return latest(link, feed);
}

export const useFeedsOf = (childId: string): Feed[] =>
  [...feeds.use().values()].filter((feed) => feed.childId === childId);

/** Writes only when something changes, since most polls bring no news. */
export const changeFeed = (token: string, change: (feed: Feed) => Partial<Feed>): Promise<void> =>
  feeds.change((all) => {
    const feed = all.get(token);
    const next = feed && { ...feed, ...change(feed) };
    return next && JSON.stringify(next) !== JSON.stringify(feed) ? { save: [next] } : {};
  });

/** Takes effect at once. The server is told when it can be reached. */
export const unlinkTherapist = (id: string): Promise<void> => links.write(id, () => ({ id, therapist: null }));
