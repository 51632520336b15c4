import { create } from 'zustand';
import type { ClipInfo } from '@contract/audio';
import { downloadClip } from '@/api/clipDownload';
import { hasCode } from '@/api/http';
import type { WordList } from '@/domain/records';
import { clipPathOf } from '@/domain/records/clipPaths';
import { removeClips, saveClip, useClips } from '@/stores/clips';
import { feeds, linkedTherapist } from '@/stores/links';
import { clipsOnlyIn, lists, newestFirst, readiness } from '@/stores/lists';

const AT_ONCE = 4;

/** The lists that the server will no longer hand over, each with the tokens that it turned down. */
export const useWithheld = create<ReadonlyMap<string, string>>(() => new Map());

function tokensFor({ id, childId, grantToken }: WordList): string[] {
  const awaiting = feeds.all().filter(({ incoming }) => incoming.includes(id));
  const tokens = [linkedTherapist(childId)?.token, ...awaiting.map((feed) => feed.id), grantToken];
  return [...new Set(tokens.filter((token) => token !== undefined))];
}

/** Undefined when every token is turned down. */
async function fetchWithAny(clip: ClipInfo, tokens: string[]): Promise<Uint8Array | undefined> {
  for (const token of tokens) {
    try {
      return await downloadClip(clip, token);
    } catch (error) {
      if (!hasCode(error, 'link_gone', 'not_found')) throw error;
    }
  }
  return undefined;
}

export const listsToDownload = (): WordList[] =>
  newestFirst(
    lists
      .all()
      .filter(
        (list) =>
          list.source === 'therapist' &&
          list.status !== 'archived' &&
          readiness(list).state !== 'ready' &&
          useWithheld.getState().get(list.id) !== tokensFor(list).join(),
      ),
  );

export async function downloadList(list: WordList): Promise<void> {
  const tokens = tokensFor(list);
  const missing = list.words.filter((word) => !useClips.getState().has(clipPathOf(word)));
  let withheld = false;

  async function work(): Promise<void> {
    for (let word = missing.shift(); word?.remoteAudio && lists.get(list.id); word = missing.shift()) {
      const wav = await fetchWithAny(word.remoteAudio, tokens);
      if (!wav) return void (withheld = true);
      await saveClip(clipPathOf(word), wav);
    }
  }
  const results = await Promise.allSettled(Array.from({ length: AT_ONCE }, work));

  const marks = new Map(useWithheld.getState());
  if (withheld) useWithheld.setState(marks.set(list.id, tokens.join()), true);
  else if (marks.delete(list.id)) useWithheld.setState(marks, true);
  // The child may have been deleted meanwhile.
  if (!lists.get(list.id)) await removeClips(clipsOnlyIn([list], lists.all()));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
