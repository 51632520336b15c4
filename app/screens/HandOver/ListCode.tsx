import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { CodeCard } from '@/components/CodeCard';
import { TherapistStatus } from '@/components/TherapistStatus';
import { Banner, Button, messageOf, ScreenFrame, Spinner } from '@/design-system';
import { describeDay } from '@/domain/therapist/wording';
import type { TherapistScreenProps } from '@/navigators/stacks/TherapistStack/types';
import { requestListCode, useTherapistList } from '@/stores/therapist';

export function ListCodeScreen({ route }: TherapistScreenProps<'ListCode'>): ReactElement {
  const { listId } = route.params;
  const list = useTherapistList(listId);
  const { data, error, refetch } = useQuery({
    queryKey: ['list-code', listId],
    queryFn: () => requestListCode(listId),
    staleTime: Infinity,
    gcTime: 0,
  });
  return (
    <ScreenFrame title="One-off code" intro={list?.title}>
      <TherapistStatus />
      {data ? (
        <CodeCard
          purpose="therapist"
          code={data.code}
          note={`The parent scans or types this under Link therapist. It gives this one list, until ${describeDay(data.expiresAt)}.`}
        />
      ) : error ? (
        <Banner kind="failure" message={messageOf(error)}>
          <Button compact look="secondary" label="Try again" onPress={refetch} />
        </Banner>
      ) : (
        <Spinner label="Getting the code" />
      )}
    </ScreenFrame>
  );
}
