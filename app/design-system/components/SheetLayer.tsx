import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface SheetLayerProps {
  label: string;
  /** Android's Back, the Escape key or a screen reader's way out. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window. */
export function SheetLayer({ label, onClose, children }: SheetLayerProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
