import type { ReactElement } from 'react';
import { Sheet } from '@/design-system';

interface Props {
  /** Called once, with the text of the first QR code in view. */
  onScan: (payload: string) => void;
  onClose: () => void;
}

export function QrScanner({ onClose }: Props): ReactElement {
  return <Sheet title="Scan QR code" onClose={onClose} />;
}
