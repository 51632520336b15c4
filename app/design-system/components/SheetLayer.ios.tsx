import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { SheetLayerProps } from './SheetLayer';

/**
 * A plain view on the window, so that one sheet can take another's place. A Modal is presented once, without waiting
 * for the last one to go, and stays unseen if iOS refuses. It would also turn a phone upright.
 */
export function SheetLayer({ onClose, children }: SheetLayerProps): ReactElement {
  // The keyboard of the screen underneath would cover the sheet's buttons.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      {/* Touches end here, as in a Modal, so that the screen underneath never answers them. */}
      <View style={{ flex: 1 }} onStartShouldSetResponder={() => true} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
