import type { ComponentProps, ReactElement } from 'react';
import type { TherapistList } from '@contract/lists';
import { Row } from '@/design-system';
import { count } from '@/domain/plural';

const WORDS_SHOWN = 3;

interface Props extends Pick<ComponentProps<typeof Row>, 'onPress' | 'trailing'> {
  list: TherapistList;
  /** Takes the place of the first words. */
  note?: string;
}

export function TherapistListRow({ list: { title, words }, note, ...rest }: Props): ReactElement {
  const first = words.slice(0, WORDS_SHOWN).map(({ text }) => text);
  const opening = first.join(', ') + (words.length > WORDS_SHOWN ? '…' : '');
  return (
    <Row title={title} detail={[count(words.length, 'word'), note ?? opening].filter(Boolean).join(' · ')} {...rest} />
  );
}
