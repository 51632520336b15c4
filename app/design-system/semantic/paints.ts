import { useContext } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { SchemeContext } from './SchemeContext';
import { schemes, type Colors, type Tone } from './schemes';

/** The colours that every row uses, as ready styles: a browser applies these far faster than styles made while drawing. */
export interface Paints {
  text: Record<Tone, TextStyle>;
  fill: Record<'accent' | 'control' | 'card' | 'divider' | 'outline', ViewStyle>;
}

function paintsOf({ text, accent, ground, line }: Colors): Paints {
  const tones = Object.fromEntries(Object.entries(text).map(([tone, color]) => [tone, { color }]));
  const borderWidth = StyleSheet.hairlineWidth;
  return {
    text: StyleSheet.create(tones) as Paints['text'],
    fill: StyleSheet.create({
      accent: { backgroundColor: accent.fill, borderColor: accent.edge, borderWidth },
      control: { backgroundColor: ground.control, borderColor: line.edge, borderWidth },
      card: { backgroundColor: ground.card, borderColor: line.edge },
      divider: { backgroundColor: line.divider },
      outline: { borderColor: line.strong },
    }),
  };
}

const PAINTS = { dark: paintsOf(schemes.dark), light: paintsOf(schemes.light) };

export const usePaints = (): Paints => PAINTS[useContext(SchemeContext)];
