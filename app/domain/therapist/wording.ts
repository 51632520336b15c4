import { format } from 'date-fns/format';
import type { TherapistList } from '@contract/lists';
import type { BankWord } from '@/domain/builder';
import { transcribe } from '@/domain/sounds';
import type { CaseloadChild } from './overlay';

export const describeDay = (time: string): string => format(new Date(time), 'd MMMM yyyy');

export const describeLink = ({ linkedAt }: CaseloadChild): string =>
  linkedAt ? `Family linked since ${describeDay(linkedAt)}` : 'No family linked yet';

const MOST_NAMED = 8;

/** "a", "a and b", or "a, b, … and 3 more". */
export function nameAll(names: readonly string[]): string {
  const parts =
    names.length > MOST_NAMED ? [...names.slice(0, MOST_NAMED - 1), `${names.length - MOST_NAMED + 1} more`] : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** What deleting or re-recording a library word does to the lists that hold it. Empty when there are none. */
export function describeEffect(lists: readonly TherapistList[], action: 'delete' | 're-record'): string {
  const [drafts, published] = (['draft', 'published'] as const).map((wanted) =>
    nameAll(lists.filter(({ status }) => status === wanted).map(({ title }) => `“${title}”`)),
  );
  const [changes, stays] =
    action === 'delete'
      ? ['It will be taken out of these drafts', 'It stays in these published lists']
      : ['These drafts get the new recording', 'These published lists keep the one they have'];
  return [drafts && `${changes}: ${drafts}.`, published && `${stays}: ${published}.`].filter(Boolean).join(' ');
}

/** "/kæt/ · rolled r", marked when it is a guess. */
export function describeSounds({ phones, soundsFrom, ownSounds }: BankWord): string {
  const said = phones.length ? [transcribe(phones) + (soundsFrom === 'guess' ? ' (a guess)' : '')] : [];
  return [...said, ...ownSounds].join(' · ') || 'No sounds';
}
