import { localDateOf, weekStartOf } from '@/domain/log/calendar';
import { children } from '@/stores/children';
import { loadClips } from '@/stores/clips';
import { deletions, removeDeletedChildren } from '@/stores/deletions';
import { loadDevice } from '@/stores/device';
import { feeds, links } from '@/stores/links';
import { lists } from '@/stores/lists';
import { appearance, role } from '@/stores/preferences';
import { reminders } from '@/stores/reminders';
import { sessions } from '@/stores/sessions';
import { ownSettings } from '@/stores/settings';

async function loadActiveLists(): Promise<void> {
  await Promise.all([children.load(), deletions.load()]);
  await removeDeletedChildren();
  const active = new Set(children.all().map((child) => child.activeListId));
  await lists.load((id) => active.has(id));
}

/** Reads what the first screen needs, however much history there is. */
export async function loadForLaunch(): Promise<void> {
  const monday = weekStartOf(localDateOf(new Date()));
  await Promise.all([
    loadClips(),
    loadDevice(),
    loadActiveLists(),
    sessions.load((name) => name >= monday),
    ...[role, appearance, ownSettings, links, feeds, reminders].map((store) => store.load()),
  ]);
}
