import type { ReactElement, ReactNode } from 'react';
import { ScreenFrame, Section, Segments, Text } from '@/design-system';
import { appearance, role, useAppearance } from '@/stores/preferences';

const APPEARANCES = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
] as const;

const ROLES = [
  { value: 'parent', label: 'Parent' },
  { value: 'therapist', label: 'Speech therapist' },
] as const;

/** What both roles can set. Each adds its own sections as children. */
export function SettingsFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenFrame title="Settings">
      <Section title="Appearance">
        <Segments label="Appearance" options={APPEARANCES} value={useAppearance()} onChange={appearance.set} />
      </Section>
      <Section title="I use this app as a">
        <Segments label="Role" options={ROLES} value={role.use() ?? 'parent'} onChange={role.set} />
        <Text kind="small" tone="quiet">
          Switching deletes nothing.
        </Text>
      </Section>
      {children}
    </ScreenFrame>
  );
}
