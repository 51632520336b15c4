import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Mouse({ size }: { size: number }): ReactElement {
  return <View style={{ width: size, height: size }} />;
}
