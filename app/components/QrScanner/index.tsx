import { useRef, type ReactElement } from 'react';
import { CameraSheet } from '@/components/CameraSheet';
import { useLatest } from '@/hooks/useLatest';

interface Props {
  /** Called once, with the text of the first QR code in view. */
  onScan: (payload: string) => void;
  onClose: () => void;
}

export function QrScanner({ onScan, onClose }: Props): ReactElement {
  // In a browser, expo-camera keeps its first handler, and may call it once more after it has been removed.
  const waiting = useLatest(onScan);
  const scanned = useRef(false);

  return (
    <CameraSheet
      title="Scan QR code"
      hint="Hold the QR code in view."
      otherwise="type the code"
      onClose={onClose}
      onQrCode={(payload) => {
        if (scanned.current) return;
        scanned.current = true;
        waiting.current?.(payload);
      }}
    />
  );
}
