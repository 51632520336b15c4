import { useState, type ReactElement } from 'react';
import type { Grant } from '@contract/link';
import { CodeEntry } from '@/components/CodeEntry';
import { IncomingList, WaitingCodes } from '@/components/TherapistNews';
import { Banner, Button, confirm, ScreenFrame, Section } from '@/design-system';
import { useChildOrLeave } from '@/hooks/useChildOrLeave';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';
import { listArrivalNotifier } from '@/stores/arrivals';
import { enterCode } from '@/stores/arrivals/codes';
import { unlinkTherapist, useLinkedTherapist } from '@/stores/links';

async function confirmUnlink(childId: string): Promise<void> {
  const agreed = await confirm({
    title: 'Unlink the therapist?',
    message: 'The lists that you have stay. New ones stop arriving, and your own listening settings come back.',
    yes: 'Unlink',
    danger: true,
  });
  if (agreed) await unlinkTherapist(childId);
}

export function LinkTherapistScreen({ navigation, route }: ParentScreenProps<'LinkTherapist'>): ReactElement | null {
  const { childId } = route.params;
  const child = useChildOrLeave(childId);
  const therapist = useLinkedTherapist(childId);
  const [trying, setTrying] = useState(false);
  const [granted, setGranted] = useState<Grant>();
  if (!child) return null;

  async function enter(code: string): Promise<void> {
    setTrying(true);
    setGranted(await enterCode(childId, code).finally(() => setTrying(false)));
    void listArrivalNotifier.kick();
  }
  const entry = <CodeEntry purpose="therapist" action="Link" onCode={enter} />;

  return (
    <ScreenFrame
      title="Link therapist"
      intro={therapist || granted ? undefined : `Type or scan the code that ${child.name}'s therapist gave you.`}
      footer={granted && <Button label="Done" onPress={() => navigation.goBack()} />}
    >
      {therapist && <Banner kind="done" message={`Linked to ${therapist.label}`} />}
      {granted?.kind === 'list' && <Banner kind="done" message={`“${granted.title}” is in ${child.name}'s lists.`} />}
      {!trying && <WaitingCodes childId={childId} />}
      <IncomingList childId={childId} />
      {!granted && (therapist && !trying ? <Section title="Have another code?" /> : null)}
      {!granted && entry}
      {therapist && !granted && (
        <Button look="danger" icon="unlink" label="Unlink" onPress={() => confirmUnlink(childId)} />
      )}
    </ScreenFrame>
  );
}
