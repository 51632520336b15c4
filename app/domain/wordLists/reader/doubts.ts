// Settles the pieces in doubt. "thank you" among other words is a word; "Thank you!" under a message is not.
import { isSoundName } from './headings';
import type { Piece } from './pieces';
import { hasName, odditiesOf, startsWithCapital, type Oddities, type Style } from './style';
import { endsSentence, lengthInWords } from './vocabulary';

export interface Scene {
  pieces: Piece[];
  style: Style;
  /** Something in the text is surely not a word, so it is more than a bare list. */
  wrapped: boolean;
  /** Someone is surely writing to the parent. */
  message: boolean;
}

interface Place {
  scene: Scene;
  piece: Piece;
  odd: Oddities;
  /** The piece so many steps away. */
  near: (steps: number) => Piece | undefined;
  /** The same, if it may be on the list and no blank line lies between. */
  peer: (steps: number) => Piece | undefined;
}

const isWords = (piece?: Piece): boolean => piece?.kind === 'words';
const isAlone = ({ peer }: Place): boolean => !peer(-1) && !peer(1);
const isAmidList = ({ peer }: Place): boolean => !!peer(-1) && !!peer(1) && (isWords(peer(-1)) || isWords(peer(1)));
const followsOwnHeading = ({ near, piece }: Place): boolean =>
  near(-1)?.kind === 'heading' && near(-1)?.line === piece.line;

/** One oddity may be a slip of the keyboard. Two make a greeting. */
function courtesyBelongs(place: Place): boolean {
  const { scene, piece, odd, near, peer } = place;
  if (!scene.message && isWords(peer(-1)) && isWords(peer(1))) return true;
  const namesSomeone = hasName(piece) && !hasName(peer(1)) && !hasName(peer(-1));
  const isRemark =
    scene.message &&
    (isAlone(place) || near(-1)?.kind === 'talk' || (!peer(1) && near(1)?.kind === 'talk' && !peer(-2)));
  const closesList = scene.wrapped && (odd.shape || (odd.capital && !peer(1)));
  const endsInComma = scene.wrapped && odd.end && piece.text.endsWith(',');
  const oddities = [odd.capital, odd.end, odd.shape, namesSomeone, scene.message, isRemark, closesList, endsInComma];
  return oddities.filter(Boolean).length < 2;
}

/** Phrases to listen to come in runs: "I see a cat. / I see a key." */
function isInRunOfPhrases({ piece, near, peer }: Place): boolean {
  const isPhrase = (steps: number): boolean => {
    const other = peer(steps);
    return other?.kind === 'sentence' && other.line !== piece.line && lengthInWords(other.text) < 8;
  };
  const opensAlike = (steps: number): boolean => peer(steps)?.text.split(' ')[0] === piece.text.split(' ')[0];
  const isAnnounced = near(-1)?.kind === 'heading' || (near(-2)?.kind === 'heading' && isPhrase(-1));
  return [-1, 1].some(
    (step) => isPhrase(step) && (isPhrase(-step) || isPhrase(2 * step) || opensAlike(step) || isAnnounced),
  );
}

function sentenceBelongs(place: Place): boolean {
  const { scene, piece, odd, near } = place;
  if (piece.line.marked)
    return (
      scene.style.marked || !scene.wrapped || !(odd.capital && odd.end) || (isInRunOfPhrases(place) && !scene.message)
    );
  if (!scene.style.marked && isInRunOfPhrases(place)) return true;
  if (!scene.wrapped) return !(odd.capital && odd.end && odd.shape);
  if (followsOwnHeading(place)) return !(odd.capital && odd.end);
  const sharesLineWithTalk = [near(-1), near(1)].some((other) => other?.kind === 'talk' && other.line === piece.line);
  return !(
    odd.end ||
    odd.shape ||
    sharesLineWithTalk ||
    (scene.message && isAlone(place)) ||
    (odd.capital && !isAmidList(place))
  );
}

/** A list practises one sound, so "Word" above "wolf, web" or "bird, third" is on it, capitalised by the keyboard. */
function sharesSoundWithList({ scene, piece }: Place): boolean {
  if (piece !== scene.pieces[0]) return false;
  const words = scene.pieces.flatMap((each) => each.words);
  return [0, -1].some((end) => new Set(words.map((word) => word.at(end)?.toLowerCase())).size === 1);
}

function labelBelongs(place: Place): boolean {
  const { scene, piece, odd, near, peer } = place;
  if (piece.line.marked) return true;
  if (scene.style.marked) return false;
  const before = near(-1);
  if (before?.kind === 'heading' && /^(?:initia|media)/i.test(before.text)) return false;
  if (!odd.capital) return true;
  if (!scene.wrapped && !odd.shape && sharesSoundWithList(place)) return true;
  const headsColumn = !before && /^wo+rd$/i.test(piece.text) && isWords(peer(1));
  const headsSection =
    !peer(-1) &&
    isWords(peer(1)) &&
    [-3, -2, -1, 2, 3, 4, 5, 6, 7, 8].some((steps) => near(steps)?.kind === 'label' && startsWithCapital(near(steps)!));
  return !(scene.wrapped || odd.shape || headsColumn || headsSection || (!peer(-1) && !!before && isWords(peer(1))));
}

/** "SP" above "spoon", or "Target: sh". In a bare list, "sh" is a word like any other. */
function namesSoundOfList(place: Place): boolean {
  const { scene, piece, odd, near } = place;
  if (!piece.words.every(isSoundName)) return false;
  const below = (near(1)?.words ?? [])
    .filter((word) => !isSoundName(word))
    .join()
    .toLowerCase();
  const headsWords = piece.words.some((sound) => below.includes(sound.toLowerCase()));
  const isField = followsOwnHeading(place) && piece.words.length === 1;
  return isField || (headsWords && (scene.wrapped || odd.capital || /[-\t]/.test(piece.text)));
}

/** A title or a name passes for a word by itself: it is one capitalised entry, written unlike the list. */
function wordsBelong(place: Place): boolean {
  const { scene, piece, odd, near, peer } = place;
  if (namesSoundOfList(place)) return false;
  if (piece.line.marked || followsOwnHeading(place)) return true;
  const before = near(-1);
  const endsWrappedSentence =
    before?.kind === 'talk' &&
    before.text.length > 40 &&
    !endsSentence(before.text) &&
    before.line.block === piece.line.block;
  if (endsWrappedSentence && odd.end && piece.words.length < 2) return false;
  if (piece.words.length > 1 || !startsWithCapital(piece)) return true;
  if (scene.style.marked) return false;
  const headsRow = (steps: number): boolean =>
    near(steps)?.words.length === 1 && startsWithCapital(near(steps)!) && (near(steps + 1)?.words.length ?? 0) > 2;
  if (odd.capital && headsRow(0) && (headsRow(-2) || headsRow(2))) return false;
  if (!scene.wrapped)
    return !(odd.capital && isAlone(place) && !!near(1) && near(1)?.line.block === near(2)?.line.block);
  if (odd.shape) return false;
  const standsByList = isWords(peer(-1)) || (isWords(peer(1)) && !startsWithCapital(peer(1)!));
  if (odd.capital) return standsByList && !(odd.end && (scene.message || piece.text.includes(' ')));
  return !(scene.message && isAlone(place) && !near(1) && near(-1)?.kind !== 'words' && near(-1)?.kind !== 'heading');
}

const RULES: Partial<Record<Piece['kind'], (place: Place) => boolean>> = {
  words: wordsBelong,
  courtesy: (place) => (place.piece.line.marked && place.scene.style.marked) || courtesyBelongs(place),
  sentence: sentenceBelongs,
  label: labelBelongs,
};

export function belongs(scene: Scene, at: number): boolean {
  const piece = scene.pieces[at]!;
  const near: Place['near'] = (steps) => scene.pieces[at + steps];
  const peer: Place['peer'] = (steps) => {
    const other = near(steps);
    return other?.line.block === piece.line.block && other.words.length > 0 ? other : undefined;
  };
  return RULES[piece.kind]?.({ scene, piece, odd: odditiesOf(piece, scene.style), near, peer }) ?? false;
}
