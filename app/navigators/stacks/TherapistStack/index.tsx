import type { ReactElement } from 'react';
import { ScreenFrame } from '@/design-system';

export function TherapistStack(): ReactElement {
  return <ScreenFrame root title="Therapist sign-in" />;
}
