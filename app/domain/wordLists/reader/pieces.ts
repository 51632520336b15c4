// Cuts a line into its sentences, headings and runs of words.
import { isFurniture } from './furniture';
import { isHeading, isTerm, mayBeLabel } from './headings';
import { bare } from './items';
import { aside, judge, type Part } from './parts';
import { isTick, type Row } from './tables';
import { courtesyOf, sentenceLikeness } from './talk';
import { hasLetter, isOnePlainWord } from './vocabulary';

export interface Piece extends Part {
  line: Row;
}

const SENTENCE_END = /(?<=[.!?]) (?<!\b(?:mr|mrs|ms|dr|st|vs|bijv|evt|etc|nr|mw|dhr|gr|vr|[a-z])\. )(?![^()]{0,60}\))/i;
/** Not the colon of a time, an address, a smiley or a note in brackets. */
const COLON = /[:：](?![\d/)])(?![^()]{0,60}\))/;
const DASH_AFTER_HEAD = /^([^,;]{1,80}?) [-–—=] (.+)$/;
const LAST_CELL = /(?:[,;|\t]| {2})[^,;|\t]{1,40}$/;

/** "Initial - cat, key" */
function partsAroundDash(text: string): Part[] {
  const [, head = '', tail = ''] = DASH_AFTER_HEAD.exec(text) ?? [];
  const heads = isHeading(head) || mayBeLabel(bare(head).toLowerCase()) || sentenceLikeness(head) === 'sure';
  return heads && /[,;]/.test(tail) ? [aside('heading', head), ...judge(tail)] : judge(text);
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
  if (tail === undefined) return partsAroundDash(head);
  if (isFurniture(sentence)) return [aside('furniture', sentence)];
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
