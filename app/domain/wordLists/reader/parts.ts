// Judges one sentence or run of words by itself. What it cannot settle is left in doubt for `surroundings.ts`.
import { hasAddressOrDate } from './furniture';
import { isHeading, isTerm, mayBeLabel } from './headings';
import { itemsOf, type Items } from './items';
import { isTick, isTickGridHeader } from './tables';
import { courtesyOf, isGrammar, sentenceLikeness } from './talk';
import { hasLetter, lengthInWords, tokensOf } from './vocabulary';

type Aside = 'note' | 'heading' | 'talk' | 'furniture';
type InDoubt = 'courtesy' | 'sentence' | 'label';

export interface Part {
  kind: 'words' | Aside | InDoubt;
  text: string;
  /** What it gives if it turns out to be on the list. */
  words: string[];
  /** What follows it is a signature. */
  signsOff?: boolean;
}

export const aside = (kind: Aside, text: string): Part => ({ kind, text, words: [] });

/** No more than a name for something: "cat", "ice cream", "de bal". */
function isPlain(word: string): boolean {
  if (!word.includes(' ')) return word.length > 1 && hasLetter(word) && !isTerm(word.toLowerCase());
  const tokens = tokensOf(word);
  return tokens.length < 4 && !tokens.some(isGrammar) && !isHeading(word);
}

function isRemark(word: string): boolean {
  if (!word.includes(' ')) return !hasLetter(word) || isTerm(word.toLowerCase());
  return !hasLetter(word) || isHeading(word) || sentenceLikeness(word) === 'sure';
}

function listParts(text: string, { words, notes }: Items, kind: 'words' | 'sentence' = 'words'): Part[] {
  const isRow = words.length > 1 && /[\t|]| {2}|[,;]\S/.test(text);
  const cells = isRow ? words.filter((word) => !isTick(word)) : words;
  const remarks = new Set(cells.filter(isRemark));
  const kept = cells.filter((word) => !remarks.has(word));
  const asides = [...remarks, ...notes].map((note) => aside('note', note));
  return kept.length > 0 ? [{ kind, text, words: kept }, ...asides] : asides;
}

const LEAD_IN =
  /^.{0,200}\b(?:are|words|practi[sc](?:e|ing)|to|on|with|add|try|use|like|zijn|woorden|woordjes|oefen(?:en)?|met|naar|op) (?=\S)/i;
const TRAIL =
  / (?:every|each|once|twice|daily|this|for|at|with|please|too|as|so|elke|iedere|deze|voor|met|te|oefenen)\b.*/i;

/** "This week's words are cat, key and cow." */
function listInsideSentence(text: string): Part[] | undefined {
  const lead = text.includes(', ')
    ? LEAD_IN.exec(text.replace(/(?:, [^, ]+(?: [^, ]+)?(?=,| and | en )).*/, ''))?.[0]
    : '';
  if (!lead || !(sentenceLikeness(`${lead}…`) || isHeading(lead))) return undefined;
  const trail = TRAIL.exec(text.slice(lead.length))?.[0] ?? '';
  const list = text.slice(lead.length, text.length - trail.length);
  const items = itemsOf(list);
  // In "I want to play, cat, key" the opening is just a phrase on the list.
  const speaksOfList = sentenceLikeness(lead + trail) === 'sure' || /practi|oefen|wo+rd|\.$/i.test(text);
  if (!speaksOfList || items.words.length < 3 || !items.words.every(isPlain)) return undefined;
  return [aside('heading', lead), ...listParts(list, items), aside('note', trail)];
}

/** "Hi Sam, cat, key, cow" and "cat, key and cow, and please listen daily." */
function listBesideClause(text: string): Part[] | undefined {
  const [first, last] = [text.indexOf(', '), text.lastIndexOf(', ')];
  if (first === last) return undefined;
  const listIn = (part: string): Part[] | undefined => {
    const items = itemsOf(part);
    return items.words.length > 2 && items.words.every(isPlain) && !courtesyOf(part)
      ? listParts(part, items)
      : undefined;
  };
  const [opening, closing] = [text.slice(0, first + 1), text.slice(last + 2)];
  const afterGreeting = courtesyOf(opening)?.sure && listIn(text.slice(first + 2));
  if (afterGreeting) return [aside('talk', opening), ...afterGreeting];
  const beforeRemark = closing.includes(' ') && sentenceLikeness(closing) === 'sure' && listIn(text.slice(0, last));
  return beforeRemark ? [...beforeRemark, aside('talk', closing)] : undefined;
}

/** Several entries, or one with an explanation, that leave no room for doubt. */
function isClearlyList(text: string, words: string[]): boolean {
  const [first = ''] = words;
  if (words.length === 1)
    return isPlain(first) && !mayBeLabel(first.toLowerCase()) && !/^\W{0,3}\/\S{1,3}\//.test(text);
  const plain = words.filter(isPlain).length;
  const arePhrases = words.every((word) => lengthInWords(word) < 6 && !isRemark(word));
  return (
    words.length > 2 &&
    ((plain > 2 && plain > 0.7 * words.length) ||
      (arePhrases && sentenceLikeness(text) !== 'sure') ||
      (arePhrases && !/[.!?]$/.test(text)))
  );
}

export function judge(text: string): Part[] {
  const items = itemsOf(text);
  const { words } = items;
  const [first = ''] = words;
  const courtesy = courtesyOf(text);
  if (courtesy?.sure) return [{ ...aside('talk', text), signsOff: courtesy.signsOff }];
  if (courtesy) return [{ kind: 'courtesy', text, words, signsOff: courtesy.signsOff }];
  if (hasAddressOrDate(text) || isTickGridHeader(text)) return [aside('furniture', text)];

  const inside = listInsideSentence(text) ?? listBesideClause(text);
  if (inside) return inside;
  if (isClearlyList(text, words)) return listParts(text, items);

  // Notes say nothing about their word: "my cat (say it slowly)" is no sentence to the parent.
  const said = items.notes.length > 0 && words.length === 1 && !mayBeLabel(first.toLowerCase()) ? first : text;
  const hasPhrase = words.some((word) => word.includes(' '));
  const likeness = hasPhrase ? sentenceLikeness(said) : undefined;
  if (likeness === 'sure') return [aside('talk', text)];
  if (isHeading(said) && (hasPhrase || words.length < 2 || !words.every(isPlain))) return [aside('heading', text)];
  if (words.length === 1 && mayBeLabel(first.toLowerCase())) return [{ kind: 'label', text, words }];
  return listParts(text, items, likeness ? 'sentence' : 'words');
}
