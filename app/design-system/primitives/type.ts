import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

// Weight comes from the family: Android drops Inter when it is given a numeric weight.
export const typeStyles = {
  word: { fontFamily: 'Inter_700Bold', fontSize: 48, lineHeight: 58, letterSpacing: -1 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  section: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle & { fontFamily: keyof typeof FONT_FILES }>;

export type TextKind = keyof typeof typeStyles;
