import type { ReactElement } from 'react';
import { ScreenFrame } from '@/design-system';
import type { ParentScreenProps } from '@/navigators/stacks/ParentStack/types';

export function FamilyDevicesScreen({ route }: ParentScreenProps<'FamilyDevices'>): ReactElement {
  return <ScreenFrame title={route.name} />;
}
