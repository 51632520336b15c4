const MOST = 80;

/** Enough of a long line to know it by. */
export const shortened = (line: string): string =>
  line.length > MOST ? `${[...line].slice(0, MOST - 1).join('')}…` : line;
