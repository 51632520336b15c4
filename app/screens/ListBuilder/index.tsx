import type { ReactElement } from 'react';
import { ScreenFrame } from '@/design-system';

export function ListBuilderScreen(): ReactElement {
  return <ScreenFrame title="List builder" />;
}
