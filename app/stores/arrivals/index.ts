import { createSyncLoop, type SyncLoop } from '@/api/syncLoop';
import { useClips } from '@/stores/clips';
import { feeds, links } from '@/stores/links';
import { useIsListening } from '@/stores/listening';
import { lists } from '@/stores/lists';
import { activateArrivals } from './activation';
import { downloadList, listsToDownload } from './downloads';
import { attend, forgetSpentFeeds, matchFeedsToLinks } from './poll';

const POLL_MS = 5 * 60_000;

/** Brings a therapist's new lists to this device and announces them. A push service could stand behind it too. */
export type ListArrivalNotifier = SyncLoop;

/** One child's failure must not hold up another's lists, so the first failure is thrown only at the end. */
async function round(): Promise<void> {
  const failures: unknown[] = [];
  const noted = (error: unknown): void => void failures.push(error);
  await lists.load();
  await matchFeedsToLinks();
  await Promise.all(feeds.all().map(({ id }) => attend(id).catch(noted)));
  await activateArrivals();
  for (const list of listsToDownload()) {
    await downloadList(list).catch(noted);
    await activateArrivals();
    // The server is probably out of reach: waiting for it once for each list would only delay the retry.
    if (failures.length > 2) break;
  }
  await forgetSpentFeeds();
  if (failures.length > 0) throw failures[0];
}

const loop = createSyncLoop(round, POLL_MS);

const kickIfWanted = (): void => {
  if (listsToDownload().length > 0) void loop.kick();
};

/** The local version: it polls, and raises a local notification. */
export const listArrivalNotifier: ListArrivalNotifier = {
  ...loop,
  start() {
    const stops = [
      loop.start(),
      links.use.subscribe(() => void loop.kick()),
      lists.use.subscribe(kickIfWanted),
      useClips.subscribe((now, before) => now.size < before.size && kickIfWanted()),
      feeds.use.subscribe((all) => [...all.values()].some(({ state }) => state === 'leaving') && void loop.kick()),
      useIsListening.subscribe((on) => !on && feeds.all().some(({ incoming }) => incoming.length) && void loop.kick()),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
