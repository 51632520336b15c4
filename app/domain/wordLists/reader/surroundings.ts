// Settles the pieces in doubt. "thank you" among other words is a word; "Thank you!" under a message is not.
import { opensEarlierMessage } from './furniture';
import type { Piece } from './pieces';
import { isCapitalised } from './vocabulary';

/** How a piece is written. The pieces of one list are written alike. */
const TRAITS = {
  capital: (piece: Piece) => isCapitalised(piece.words[0] ?? ''),
  ended: (piece: Piece) => /[.!?,]\W{0,6}$/.test(piece.text),
  marked: (piece: Piece) => piece.line.marked,
  several: (piece: Piece) => piece.words.length > 1,
};
type Style = Record<keyof typeof TRAITS, boolean>;

function styleOf(pieces: Piece[]): Style {
  const mostly = (trait: (piece: Piece) => boolean): boolean => {
    let lead = 0;
    for (const piece of pieces) lead += (trait(piece) ? 1 : -1) * piece.words.length;
    return lead > 0;
  };
  const { capital, ended, marked, several } = TRAITS;
  return { capital: mostly(capital), ended: mostly(ended), marked: mostly(marked), several: mostly(several) };
}

interface Scene {
  pieces: Piece[];
  /** How the undoubted words are written. */
  style: Style;
  /** Something in the text is surely not a word, so it is more than a bare list. */
  wrapped: boolean;
  /** Someone is surely talking to the parent. */
  message: boolean;
}

const isWords = (piece?: Piece): piece is Piece => piece?.kind === 'words';
const together = (a: Piece, b?: Piece): b is Piece => a.line.block === b?.line.block;

/** Phrases to listen to come in runs: "I see a cat. / I see a key." */
function isInRunOfPhrases({ pieces }: Scene, at: number): boolean {
  const piece = pieces[at]!;
  const isPeer = (other?: Piece): boolean =>
    together(piece, other) && other.kind === 'sentence' && other.line !== piece.line && other.text.length < 45;
  const opening = (other?: Piece): string | undefined => other?.text.split(' ')[0];
  const around = [pieces[at - 1], pieces[at + 1]].filter(isPeer);
  if (around.length === 0) return false;
  const isLong =
    around.length === 2 ||
    (isPeer(pieces[at - 1]) && isPeer(pieces[at - 2])) ||
    (isPeer(pieces[at + 1]) && isPeer(pieces[at + 2]));
  const isAnnounced = [1, 2].some((back) => pieces[at - back]?.kind === 'heading');
  return isLong || isAnnounced || around.some((other) => opening(other) === opening(piece));
}

function belongs(scene: Scene, at: number): boolean {
  const { pieces, style, wrapped, message } = scene;
  const [before, piece, after] = [pieces[at - 1], pieces[at]!, pieces[at + 1]];
  if (piece.line.exact) return true;
  if (piece.line.marked && (style.marked || piece.kind === 'words')) return true;
  const oddCapital = TRAITS.capital(piece) && !style.capital;
  const oddEnd = TRAITS.ended(piece) && !style.ended;
  const oddShape = style.marked || (style.several && !TRAITS.several(piece));
  const listed = (other?: Piece): boolean => together(piece, other) && other.words.length > 0;
  const inside = listed(before) && listed(after) && (isWords(before) || isWords(after));
  const alone = !listed(before) && !listed(after);

  switch (piece.kind) {
    case 'courtesy': {
      const namesSomeone =
        /\s\p{Lu}\p{Ll}/u.test(piece.text) &&
        !pieces.slice(at + 1, at + 3).some((other) => isWords(other) && /\s\p{Lu}/u.test(other.text));
      const oddities = [oddCapital, oddEnd, oddShape, namesSomeone, message && alone, message].filter(Boolean).length;
      return oddities < 2 || (isWords(before) && isWords(after) && inside && !message);
    }
    case 'sentence':
      if (isInRunOfPhrases(scene, at) && !style.marked) return true;
      if (!wrapped) return !(oddCapital && oddEnd && oddShape);
      return before?.kind === 'heading' && before.line === piece.line
        ? !oddEnd || !oddCapital
        : !(oddEnd || oddShape || (message && alone) || (oddCapital && !inside));
    case 'label':
      return !(
        (oddCapital && (wrapped || !before || !together(piece, before) || oddShape)) ||
        (style.marked && !piece.line.marked) ||
        (wrapped && before?.kind === 'heading' && /^(?:initia|media)/i.test(before.text))
      );
    default: {
      // A title or a name: a lone capitalised line that is written unlike the list.
      if (
        piece.words.length > 1 ||
        !TRAITS.capital(piece) ||
        (before?.line === piece.line && before.kind === 'heading')
      )
        return true;
      if (style.marked) return false;
      const headsBlock = !listed(before) && !listed(after) && !!after && together(after, pieces[at + 2]);
      if (wrapped)
        return !(
          (oddCapital || oddShape) &&
          (oddShape ||
            (!(isWords(before) && listed(before)) && !(isWords(after) && listed(after) && !TRAITS.capital(after))))
        );
      return !(oddCapital && headsBlock);
    }
  }
}

/** The pieces whose words make the list. */
export function listedPieces(all: Piece[]): Set<Piece> {
  const pieces = all.filter(({ kind }) => kind !== 'note');
  const sure = pieces.filter((piece) => isWords(piece) && !piece.line.exact);
  const message = pieces.some(
    ({ kind, text, line }) =>
      kind === 'talk' || line.sender !== undefined || (kind === 'heading' && text.split(' ').length > 4),
  );
  const wrapped = message || pieces.some(({ words }) => words.length === 0);
  const scene = { pieces, message, wrapped, style: styleOf(sure.length > 1 || sure[0]?.words[1] ? sure : pieces) };

  const listed = new Set<Piece>();
  let [found, signed, earlier] = [false, false, false];
  const hasOwnWords =
    sure.some(({ line }) => !line.quoted && !isCapitalised(line.text)) ||
    sure.some(({ line, words }) => !line.quoted && words.length > 2);
  for (const [at, piece] of pieces.entries()) {
    const { kind, line, words, text } = piece;
    if (found && kind === 'furniture' && opensEarlierMessage(text)) earlier = true;
    if (line.sender !== undefined || (kind === 'heading' && text.endsWith(':'))) signed = false;
    const followsComma = !!pieces[at - 1]?.signsOff && /,$/.test(pieces[at - 1]?.text ?? '');
    const isSignature =
      signed && !line.marked && (followsComma || TRAITS.capital(piece) || !isWords(piece) || /\d/.test(text));
    const isOld = earlier || (line.quoted && hasOwnWords);
    if (line.exact || (words.length > 0 && !isSignature && !isOld && belongs(scene, at))) {
      listed.add(piece);
      found ||= !line.exact;
    } else if (found && piece.signsOff) signed = true;
  }
  return listed;
}
