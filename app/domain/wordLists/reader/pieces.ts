// Judges each line by itself. What a line cannot settle alone is left in doubt for `surroundings.ts`.
import { hasAddressOrDate, isFurniture } from './furniture';
import { isHeading, isTerm, mayBeLabel } from './headings';
import { bare, itemsOf } from './items';
import { isTickGridHeader, type Row } from './tables';
import { courtesyOf, isGrammar, sentenceLikeness } from './talk';
import { hasLetter, tokensOf } from './vocabulary';

type Sure = 'words' | 'note' | 'heading' | 'talk' | 'furniture';
type InDoubt = 'courtesy' | 'sentence' | 'label';

/** A line, or a part of one. */
export interface Piece {
  kind: Sure | InDoubt;
  text: string;
  /** What it gives if it turns out to be part of the list. */
  words: string[];
  line: Row;
  signsOff?: boolean;
}

type Part = Omit<Piece, 'line'>;

const aside = (kind: Sure, text: string): Part => ({ kind, text, words: [] });

const SENTENCE_END = /(?<=[.!?]) (?<!\b(?:mr|mrs|ms|dr|st|vs|bijv|evt|etc|nr|no|mw|dhr|[a-z])\. )/i;
const TICKS = /^(?:[xXvVoO\d]{1,1}|\d+(?: \d+)*)$/;
/** The last word before a list that is run into a sentence: "this week's words are cat, key and cow". */
const LEADS_IN =
  /^.*\b(?:are|words|practi[sc]e|to|on|with|add|try|use|like|zijn|woorden|woordjes|oefenen?|met|naar|op) (?=\S)/i;
const TRAILS_OFF =
  / (?:every|each|once|twice|daily|this|for|at|with|please|too|as|elke|iedere|deze|voor|met|te|oefenen)\b.*/i;

function listParts(text: string): Part[] {
  const { words, notes } = itemsOf(text);
  const isRow = words.length > 1 && /[\t|;]| {2}|,\S/.test(text);
  const kept = words.filter((word) => !(isRow && TICKS.test(word)));
  const isRemark = (word: string): boolean =>
    !hasLetter(word) ||
    (word.includes(' ') ? isHeading(word) || sentenceLikeness(word) === 'sure' : isTerm(word.toLowerCase()));
  const remarks = new Set(kept.filter(isRemark));
  const list: Part = { kind: 'words', text, words: kept.filter((word) => !remarks.has(word)) };
  return [...(list.words.length ? [list] : []), ...[...remarks, ...notes].map((note) => aside('note', note))];
}

const isPlainWord = (word: string): boolean => {
  const tokens = tokensOf(word);
  return tokens.length < 2 || (tokens.length < 4 && !tokens.some(isGrammar) && !isHeading(word));
};

function listInsideSentence(text: string): Part[] | undefined {
  const [first = '', ...rest] = text.split(', ');
  const last = rest.pop() ?? '';
  const [lead, trail = ''] = [LEADS_IN.exec(first.slice(0, 200))?.[0], TRAILS_OFF.exec(last)?.[0]];
  if (!lead || isPlainWord(first) || (!sentenceLikeness(`${lead} …`) && !isHeading(lead))) return undefined;
  const list = text.slice(lead.length, text.length - trail.length);
  const { words } = itemsOf(list);
  if (words.length < 3 || !words.every(isPlainWord) || !rest.every((cell) => !cell.startsWith(lead))) return undefined;
  return [aside('heading', lead), ...listParts(list), aside('note', trail)];
}

function judge(text: string): Part[] {
  const { words } = itemsOf(text);
  const [only = ''] = words;
  const unadorned = text.replace(/^[^\p{L}\p{N}]+/u, '');
  const courtesy = courtesyOf(unadorned);
  if (courtesy) return [{ kind: courtesy.sure ? 'talk' : 'courtesy', text, words, signsOff: courtesy.signsOff }];
  if (hasAddressOrDate(text) || isTickGridHeader(text)) return [aside('furniture', text)];
  if (words.length === 1 && mayBeLabel(only.toLowerCase()) && !isHeading(text)) return [{ kind: 'label', text, words }];

  const inside = listInsideSentence(text);
  if (inside) return inside;
  const plain = words.filter(
    (word) => isPlainWord(word) && hasLetter(word) && !isTerm(word.toLowerCase()) && word.length > 1,
  );
  const isSeries = plain.length > 2 && plain.length > 0.7 * words.length;
  if (isSeries) return listParts(text);

  // A note does not make its word a heading or a sentence: "cat /k/", "cow (say it slowly)".
  const said =
    words.length === 1 && isPlainWord(only) && !/^\W{0,3}\/\S{1,3}\//.test(text) && !mayBeLabel(only.toLowerCase())
      ? only
      : text;
  const isGlossed = words.length === 1 && / [-–—=] /.test(text) && !isHeading(only);
  if (isGlossed) return listParts(text);
  const longest = Math.max(0, ...words.map((word) => word.split(' ').length));
  const likeness = longest > 1 || said === text ? sentenceLikeness(said) : undefined;
  const arePhrases =
    words.length > 2 && longest < 6 && !words.some((word) => sentenceLikeness(word) === 'sure' || isHeading(word));
  if (arePhrases) return listParts(text);
  if (likeness === 'sure') return [aside('talk', text)];
  if (isHeading(said)) return [aside('heading', text)];
  const parts = listParts(text);
  const isSentence = longest > 1 && sentenceLikeness(words.length > 1 && longest < 3 ? only : text);
  return isSentence ? parts.map((part) => (part.kind === 'words' ? { ...part, kind: 'sentence' } : part)) : parts;
}

/** "Week 3: cat, key" and "Initial - cat, key" are a heading and its words. */
function headedParts(text: string): Part[] {
  const segments = text.split(/[:：](?![\d/)])(?![^()]{0,60}\))/);
  if (segments.length === 1) {
    const [, head = '', tail = ''] = /^([^,;]{1,80}?) [-–—=] (.+)$/.exec(text) ?? [];
    const heads =
      (isHeading(head) || mayBeLabel(bare(head).toLowerCase()) || sentenceLikeness(head) === 'sure') &&
      /[,;]/.test(tail);
    return heads ? [aside('heading', head), ...judge(tail)] : judge(text);
  }
  return segments.flatMap((segment, index) => {
    if (index === segments.length - 1) return judge(segment.trim());
    // Between two colons, the end of the text is the next heading: "start: cat, key; end: duck".
    const cut = index === 0 ? 0 : segment.trimEnd().search(/(?:[,;|\t]| {2})[^,;|\t]{1,40}$| \S+$/) + 1;
    return [...(cut ? judge(segment.slice(0, cut).trim()) : []), aside('heading', `${segment.slice(cut)}:`)];
  });
}

function partsOf({ text: written, exact, title }: Row): Part[] {
  const text = written.trim();
  if (exact) return [{ kind: 'words', text, words: [text] }];
  if (title) return [aside('heading', text)];
  if (isFurniture(text)) return [aside('furniture', text)];
  // Most lines are one plain word.
  if (/^[a-z]+$/i.test(text) && !courtesyOf(text)) {
    const token = text.toLowerCase();
    return [
      isTerm(token) ? aside('heading', text) : { kind: mayBeLabel(token) ? 'label' : 'words', text, words: [text] },
    ];
  }
  return text.split(SENTENCE_END).flatMap(headedParts);
}

export function piecesOf(line: Row): Piece[] {
  const remarks = [
    line.sender ?? '',
    ...(line.notes ?? []).filter((note) => hasLetter(note) && !TICKS.test(note.trim())),
  ];
  const parts = [...partsOf(line), ...remarks.filter(Boolean).map((remark) => aside('note', remark))];
  return parts.map((part) => ({ ...part, line }));
}
