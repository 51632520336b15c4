import type { ReactElement } from 'react';
import { Row } from '@/design-system';
import type { WordList } from '@/domain/records';
import { describeReadiness, RECORD_PROMPTS } from '@/domain/records/readiness';
import { useReadiness } from '@/stores/lists';

export function ListRow({ list, onPress }: { list: WordList; onPress: () => void }): ReactElement {
  const readiness = useReadiness(list);
  const { state } = readiness;
  const prompt = state === 'unfinished' || state === 'elsewhere' ? ` · ${RECORD_PROMPTS[state]}` : '';
  return (
    <Row
      icon={list.source === 'therapist' ? 'therapist' : 'microphone'}
      title={list.title}
      detail={describeReadiness(list, readiness) + prompt}
      onPress={onPress}
    />
  );
}
