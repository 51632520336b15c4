import { palette } from '../primitives/palette';

export type SchemeName = 'dark' | 'light';
export type Tone = 'main' | 'quiet' | 'accent' | 'danger' | 'good' | 'onAccent';

export interface Colors {
  ground: { screen: string; card: string; row: string; control: string };
  text: Record<Tone, string>;
  accent: { fill: string; edge: string };
  /** `edge` outlines filled shapes, `strong` outlines what must be seen: fields and empty ticks. */
  line: { edge: string; divider: string; strong: string };
  shade: string;
}

const { night, nightText, day, dayText, orange, red, green, shade } = palette;

export const schemes: Record<SchemeName, Colors> = {
  dark: {
    ground: { screen: night.screen, card: night.card, row: night.row, control: night.control },
    text: { ...nightText, accent: orange.onNight, danger: red.onNight, good: green.onNight, onAccent: orange.ink },
    accent: { fill: orange.fill, edge: orange.fill },
    line: { edge: 'transparent', divider: night.control, strong: night.line },
    shade: shade.night,
  },
  light: {
    ground: { screen: day.screen, card: day.card, row: day.row, control: day.control },
    text: { ...dayText, accent: orange.onDay, danger: red.onDay, good: green.onDay, onAccent: orange.ink },
    accent: { fill: orange.fill, edge: orange.edge },
    line: { edge: day.edge, divider: day.edge, strong: day.line },
    shade: shade.day,
  },
};

/** The listening screen looks the same in every appearance, and dimmer than any other. */
export const listeningColors = { ground: night.deepest, control: night.card, mark: night.line, mouse: palette.mouse };
