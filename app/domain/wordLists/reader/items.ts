// Cuts a run of text into words, and takes off their notes and ornaments.
import { tidy } from '@contract/text';
import { sentenceLikeness } from './talk';
import { hasLetter, isOnePlainWord, lengthInWords, setOf } from './vocabulary';

export interface Items {
  words: string[];
  /** Remarks in brackets, transcriptions and counts, as they were written. */
  notes: string[];
}

const NOTE =
  /\([^()]{0,120}\)|\[[^[\]]{0,120}\]|\{[^{}]{0,120}\}|<[a-zA-Z/][^<>]{0,60}>|(?<=\p{L}[ \t:=–—-]{1,4})(?<=\s)\/[^\s/,;][^/,;]{0,30}(?<! )\/(?!\p{L})|(?<= )(?:[x×] ?\d{1,2}|\d{1,2} ?[x×])(?![\p{L}\d])/gu;
const BRACKETED_LIST = /^[[({]([^[\](){},]+,[^[\](){},]+,[^[\](){}]+)[\])}]$/;
/** The target sound picked out inside its word: "(k)at". */
const MARKED_SOUND = /[([](\p{L}{1,3})[)\]](?=\p{L})/gu;
/** At the end it is only told from a note by the stump that it leaves: "ba(k)", but "keys(z)" and "shoe(s)". */
const MARKED_LAST_SOUND =
  /\b([b-df-hj-np-tv-z]{1,3}(?:[aeiou]|aa|oo|ui|ij|(?:ee|oe|ie)(?!\([sz])))\(([b-df-hj-np-tv-z]{1,2})\)/gi;
const SEPARATOR = /[,;\t|、，；،؛•·●▪☐□]|["”’'] ["“‘](?![st] )| {2}|_{3}|\.{4}|\p{Extended_Pictographic}/u;
const PAIR = /(?<=\S) (?:-+|vs?\.?|versus|tegenover|[=~+*]) (?=\S)|[–—/\\→↔⇒⇔⟶←]|<?[-=]{1,2}>| [<>] /i;
const AND = /(?:^| )(?:and|en|&|or)(?: (?:also|finally|lastly|ook|nog|tot slot|als laatste)(?= ))?(?: |$)/i;
const TRANSCRIPTION = /[ˈˌːəɪʊʃʒθðŋɑɒɔɛɜʌɹɡɣʏ]/;

/** Said as one thing, so never cut at their "and". */
const FIXED_PAIRS = setOf(`
  fish+chips salt+pepper bread+butter knife+fork hide+seek mac+cheese macaroni+cheese up+down in+out on+off
  black+white rock+roll bat+ball stop+go round+round peper+zout zout+peper mes+vork heen+weer op+neer kop+schotel
`);

const KEPT_AT_AN_EDGE = /[\p{L}\p{N}\p{M}]/u;

/** Takes off quotes, emphasis and punctuation. The apostrophe of "'s nachts" stays. */
export function bare(text: string): string {
  if (isOnePlainWord(text)) return text;
  const letters = [...tidy(text.replace(/[*_`"“”„\uFE0F\u20E3]/g, ''))];
  const isKept = (letter: string): boolean => KEPT_AT_AN_EDGE.test(letter);
  const [first, last] = [letters.findIndex(isKept), letters.findLastIndex(isKept)];
  if (first < 0) return '';
  const word = letters.slice(first, last + 1).join('');
  const elided = /['’‘]/.test(letters[first - 1] ?? '') && /^[stnk][ -]/.test(word);
  return elided ? letters[first - 1] + word : word;
}

function cutAtLastAnd(cells: string[]): string[] {
  const [last = '', earlier] = [
    cells
      .at(-1)
      ?.trim()
      .replace(/^["”’'] /, ''),
    cells.slice(0, -1),
  ];
  if (/^(?:etc|enz)\.?$/i.test(last)) return earlier;
  if (last.search(AND) === 0) return [...earlier, last.replace(AND, '') || last];
  const sides = last.split(AND);
  const isFixed = FIXED_PAIRS.has(sides.map(bare).join('+').toLowerCase());
  return sides.length !== 2 || isFixed || earlier.some((cell) => cell.trim().search(AND) > 0)
    ? cells
    : [...earlier, ...sides];
}

export function itemsOf(text: string): Items {
  const notes: string[] = [];
  const words: string[] = [];
  const noted = text
    .replace(BRACKETED_LIST, '$1')
    .replace(MARKED_SOUND, '$1')
    .replace(MARKED_LAST_SOUND, (all, stump: string, sound: string) =>
      stump.length > 2 && stump.includes(sound) ? all : stump + sound,
    )
    .replace(NOTE, (note) => {
      if (hasLetter(note)) notes.push(note);
      return '\0';
    });
  const cells = noted
    .replace(/ ?\0/g, '')
    .split(SEPARATOR)
    .filter((cell) => cell.trim());
  const isSeries = cells.length > 1 && /[,;]/.test(noted);
  for (const cell of isSeries ? cutAtLastAnd(cells) : cells) {
    const trimmed = cell.trim();
    if (isOnePlainWord(trimmed)) {
      words.push(trimmed);
      continue;
    }
    const sides = cell.split(PAIR).map(bare).filter(Boolean);
    const isShort = (side = ''): boolean => lengthInWords(side) < 3;
    for (const [index, side] of sides.entries()) {
      const explains =
        index > 0 && isShort(sides[0]) && !isShort(side) && (sentenceLikeness(side) || lengthInWords(side) > 3);
      if (explains || TRANSCRIPTION.test(side)) notes.push(side);
      else words.push(side);
    }
  }
  return { words, notes };
}
