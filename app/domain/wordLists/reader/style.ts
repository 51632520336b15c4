// The entries of one list are written alike. A line that is written otherwise is likely to be something else.
import type { Piece } from './pieces';
import { endsSentence, isCapitalised } from './vocabulary';

export interface Style {
  capital: boolean;
  ended: boolean;
  marked: boolean;
  several: boolean;
}

export const startsWithCapital = (piece: Piece): boolean => isCapitalised(piece.words[0] ?? '');

export const hasName = (piece?: Piece): boolean => /\s\p{Lu}\p{Ll}/u.test(piece?.text ?? '');

/** How most of the words are written. */
export function styleOf(pieces: Piece[]): Style {
  const mostly = (has: (piece: Piece) => boolean): boolean =>
    pieces.reduce((lead, piece) => lead + (has(piece) ? 1 : -1) * piece.words.length, 0) > 0;
  return {
    capital: mostly(startsWithCapital),
    ended: mostly((piece) => endsSentence(piece.text)),
    marked: mostly((piece) => piece.line.marked),
    several: mostly((piece) => piece.words.length > 1),
  };
}

export interface Oddities {
  /** A capital among lower-case entries. */
  capital: boolean;
  /** A full stop, or the like, where the entries have none. */
  end: boolean;
  /** No bullet among bulleted entries, or alone on a line where the entries share theirs. */
  shape: boolean;
}

export const odditiesOf = (piece: Piece, style: Style): Oddities => ({
  capital: !style.capital && startsWithCapital(piece),
  end: !style.ended && endsSentence(piece.text),
  shape: style.marked ? !piece.line.marked : style.several && piece.words.length < 2,
});
