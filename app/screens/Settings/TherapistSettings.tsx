import type { ReactElement } from 'react';
import { LANGUAGES } from '@contract/sounds';
import { TherapistStatus } from '@/components/TherapistStatus';
import { confirm, Row, RowGroup, Section, Segments, showToast, Text } from '@/design-system';
import { count } from '@/domain/plural';
import { LANGUAGE_NAMES } from '@/domain/sounds';
import { deleteAccount, setLanguage, signedIn, signOut, unsentCount, useLanguage } from '@/stores/therapist';
import { SettingsFrame } from './index';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

async function confirmSignOut(): Promise<void> {
  const unsent = unsentCount();
  const message = unsent
    ? `${count(unsent, 'change has', 'changes have')} not reached the server yet. Your work stays on this device, and is sent when you sign in here again with this e-mail address.`
    : 'Your words, lists and children stay in your account, and are removed from this device.';
  if (await confirm({ title: 'Sign out?', message, yes: 'Sign out' })) await signOut();
}

async function confirmDeletion(): Promise<void> {
  const message =
    'This deletes your words, recordings, lists and children from the server and from this device. Families are unlinked, and keep the lists that they already have. It cannot be undone.';
  if (!(await confirm({ title: 'Delete your account?', message, yes: 'Delete account', danger: true }))) return;
  await deleteAccount();
  showToast('Your account is deleted.');
}

export function TherapistSettingsScreen(): ReactElement {
  return (
    <SettingsFrame>
      <Section title="Language of your words">
        <Segments label="Language" options={OPTIONS} value={useLanguage()} onChange={setLanguage} />
        <Text kind="small" tone="quiet">
          For the Library and new lists. Words in other languages are kept.
        </Text>
      </Section>
      <Section title="Account">
        <TherapistStatus />
        <RowGroup>
          <Row icon="signOut" title="Sign out" detail={signedIn.use()?.email} onPress={confirmSignOut} />
          <Row dense icon="delete" tone="danger" title="Delete account" onPress={confirmDeletion} />
        </RowGroup>
      </Section>
    </SettingsFrame>
  );
}
