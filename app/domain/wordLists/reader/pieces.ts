// Cuts a line into its sentences, headings and runs of words.
import { isFurniture } from './furniture';
import { isHeading, isSoundName, isTerm, mayBeLabel } from './headings';
import { aside, judge, type Part } from './parts';
import { isTick, type Row } from './tables';
import { courtesyOf, sentenceLikeness } from './talk';
import { hasLetter, isOnePlainWord, tokensOf } from './vocabulary';

export interface Piece extends Part {
  line: Row;
}

const SENTENCE_END = /(?<=[.!?]) (?<!\b(?:mr|mrs|ms|dr|st|vs|bijv|evt|etc|nr|mw|dhr|gr|vr|[a-z])\. )(?![^()]{0,60}\))/i;
/** Not the colon of a time, an address, a smiley or a note in brackets. */
const COLON = /[:：](?![\d/)])(?![^()]{0,60}\))/;
const HEAD_AND_TAIL = /^([^,;]{1,80}?) (?:[-–—=] |(?=["“]))(.+)$/;
const HEAD_RUN_ON = /^([^,;]{0,80}(?:\d|\S\/)) ((?:[^,;\s]+(?: [^,;\s]+)?[,;] ){2}.+|[^,;\s]+, .+ (?:and|en) .+)$/;
const PAIR_WITH_COLON = /^\p{Ll}+ : \p{Ll}+$/u;
const LAST_CELL = /(?:[,;|\t]| {2})[^,;|\t]{1,40}$/;

/** A heading with no colon: `Initial - cat, key`, `s - sun`, `L blends "blue, flag"`, `Week 5 cat, key, cow`. */
function partsWithoutColon(text: string): Part[] {
  const [, head, tail = ''] = HEAD_AND_TAIL.exec(text) ?? HEAD_RUN_ON.exec(text) ?? [];
  if (head === undefined) return judge(text);
  // More dashes make pairs: "start - tart, stop - top".
  const labels = tokensOf(head).some(mayBeLabel) && !/ [-–—] /.test(tail);
  const heads = labels || isHeading(head) || sentenceLikeness(head) === 'sure';
  const namesSound = isSoundName(head) && !isSoundName(tail);
  return namesSound || (heads && /[,;]/.test(tail)) ? [aside('heading', head), ...judge(tail)] : judge(text);
}

/** Between two colons stand the words of one heading and then the next heading: "start: cat, key; end: duck". */
function partsBetweenColons(segment: string): Part[] {
  const lastCell = segment.search(LAST_CELL);
  const isAllHeading = lastCell < 0 && (isHeading(segment) || !!sentenceLikeness(segment));
  const heading = isAllHeading ? segment : segment.slice(lastCell + 1);
  const named =
    isAllHeading || isHeading(heading) || (lastCell >= 0 && !/, /.test(segment.slice(lastCell, lastCell + 2)));
  const cut = named ? segment.length - heading.length : segment.lastIndexOf(' ') + 1;
  return [...judge(segment.slice(0, cut).trim()), aside('heading', `${segment.slice(cut)}:`)];
}

function sentenceParts(sentence: string): Part[] {
  const [head = '', ...rest] = sentence.split(COLON).map((segment) => segment.trim());
  const tail = rest.pop();
  if (tail === undefined) return partsWithoutColon(head);
  if (isFurniture(sentence)) return [aside('furniture', sentence)];
  if (PAIR_WITH_COLON.test(sentence) && !mayBeLabel(head) && !isTerm(head))
    return partsWithoutColon(sentence.replace(':', '-'));
  return [aside('heading', `${head}:`), ...rest.flatMap(partsBetweenColons), ...judge(tail)];
}

function partsOf({ text: written, exact, title }: Row): Part[] {
  const text = written.trim();
  if (exact) return [{ kind: 'words', text, words: [text] }];
  if (title) return [aside('heading', text)];
  if (text === '--') return [{ ...aside('furniture', text), signsOff: true }];
  // Most lines are one plain word, and need none of the rules below.
  if (isOnePlainWord(text) && !courtesyOf(text)) {
    const token = text.toLowerCase();
    if (!isTerm(token) && !mayBeLabel(token)) return [{ kind: 'words', text, words: [text] }];
  }
  return isFurniture(text) ? [aside('furniture', text)] : text.split(SENTENCE_END).flatMap(sentenceParts);
}

export function piecesOf(line: Row): Piece[] {
  const parts = partsOf(line);
  if (line.sender) parts.push(aside('note', line.sender));
  for (const note of line.notes ?? []) if (hasLetter(note) && !isTick(note.trim())) parts.push(aside('note', note));
  return parts.map(({ kind, text, words, signsOff }) => ({ kind, text, words, signsOff, line }));
}
