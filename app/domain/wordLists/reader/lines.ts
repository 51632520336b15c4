// Cuts a text into lines, and takes off what a mail, chat or word processor put in front of them.
import { isOnePlainWord } from './vocabulary';

export interface Line {
  text: string;
  /** The person has settled that this whole line is one word. */
  exact?: boolean;
  /** Lines with no blank line between them share a block. */
  block: number;
  /** It had a number, a letter or a bullet. */
  marked: boolean;
  /** It belongs to an earlier message in a reply. */
  quoted: boolean;
  /** It is underlined, or has Markdown's `#`. */
  title: boolean;
  /** It starts a chat message from this person, or from an unnamed one if empty. */
  sender?: string;
}

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]|<\/?(?:br|li|ul|ol|p|div|tr|td) ?\/?>/;
const INVISIBLE = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const ODD_SPACE = /[\u00A0\u2000-\u200A\u202F\u3000]|&nbsp;/g;
const RULE = /^[-=_*~—–+|: ]{3,}$/;
const UNDERLINE = /^={3,}$|^\|? ?:?-{2,}:? ?\|[-:| ]*$/;

const DATE = String.raw`\d{1,4}[-/.]\d{1,2}(?:[-/.]\d{2,4})?`;
const TIME = String.raw`\d{1,2}[:.]\d\d(?::\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const STAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
const CHAT_PREFIX = new RegExp(String.raw`^(?:\[${STAMP}\]|${STAMP} [-–]) ?(?:([^:]{1,40}):(?: |$))?`, 'i');

const BULLET =
  /^(?:(?:[-–—*+>]+ |[-–—§•◦▪▫■□●○‣⁃·∙☐☑☒✓✔✅❏❑➢➤►▶→★☆\uE000-\uF8FF]\uFE0F?|\[[ xX]?\]|o(?=\t| {2}))\s*){1,4}/;
const NUMBER = String.raw`[(#]?\d{1,3}(?:\.?\)|\.(?!\d)|:(?!\d)| ?[-–] |-(?=\p{L}{2})|\uFE0F?\u20E3)|#\d{1,3} |^\d\.\d\.? |[①-⑳]`;
const BARE_NUMBER = String.raw`\d{1,3} (?=\p{L})`;
const LETTER = String.raw`(?!\(\w\)\p{L})\(?(?:[a-zA-Z]|[ivx]{2,4})\)`;
const DOTTED_LETTER = String.raw`(?:[a-zA-Z]|[ivx]{2,4}|[IVX]{2,4})\.\s`;

/** Three lines that count on, one of them with no stop after its number. */
function countsLines(text: string): boolean {
  const starts = [...text.matchAll(/^[ \t(#]{0,8}(\d{1,3})( [a-z'])?/gim)];
  const countsUpTo = (at: number): boolean =>
    [1, 2].every((back) => Number(starts[at - back]?.[1]) + back === Number(starts[at]?.[1]));
  return starts.some((start, at) => start[2] && countsUpTo(at));
}

/** "3 bears" and "T. rex" are words, unless the text counts 1, 2, 3 or a, b in that way. */
function numberingOf(text: string): RegExp {
  const has = (marker: string): boolean => new RegExp(String.raw`(?:^|\s)${marker}`, 'i').test(text);
  const forms = [NUMBER, LETTER];
  if (countsLines(text) || ['1', '2', '3'].every((digit) => has(`${digit} [a-z']`))) forms.push(BARE_NUMBER);
  if ((has('a\\.\\s') && has('b\\.\\s')) || has('ii\\.\\s')) forms.push(DOTTED_LETTER);
  if (/^[oO] .*\r?\n[oO] /m.test(text)) forms.push('^[oO] ');
  // The end of a note is no number: "(see picture 2)".
  return new RegExp(String.raw`(?:^|(?<=[\s,;]))(?:${forms.join('|')})(?<!\([^()]{1,60} \w{1,4}\))`, 'gu');
}

/** Numbers further along a line become column breaks. One alone is part of the text: "Week 3: cat". */
function withoutMarkers(text: string, numbering: RegExp): string {
  const rest = text === '--' ? text : text.replace(BULLET, '');
  const isNumbered = rest.search(numbering) === 0 || (rest.match(numbering)?.length ?? 0) > 1;
  if (!isNumbered) return rest;
  const countsSomething = (before: string): boolean => /(?:week|list|lijst|day|dag|set) $/i.test(before);
  return rest
    .replace(numbering, (marker, at: number) => (countsSomething(rest.slice(Math.max(0, at - 6), at)) ? marker : '\t'))
    .replace(/ (?:and|en) \t/, '\t')
    .trim()
    .replace(BULLET, '');
}

const isSeries = ({ text }: Line): boolean => text.includes(', ');

const QUOTED_CELL = /(?<=^|[\t,;])"(?:[^"]|""){1,400}"(?=$|[\t,;])/gm;

/** A spreadsheet quotes a cell that has line breaks. One break wraps a phrase, and more make a list. */
function withCellsOnOneLine(text: string): string {
  return text.replace(QUOTED_CELL, (cell, at: number) => {
    const parts = cell.split(/\r?\n/);
    const isInRow = /[\t,;]/.test(text.charAt(at - 1) + text.charAt(at + cell.length));
    return isInRow ? parts.join(parts.length > 2 ? ', ' : ' ') : cell;
  });
}

export function linesOf(text: string, exact: ReadonlySet<string>): Line[] {
  const cleaned = text.replace(INVISIBLE, '').replace(ODD_SPACE, ' ').normalize('NFC');
  const numbering = numberingOf(cleaned);
  const lines: Line[] = [];
  let block = 0;
  for (const written of withCellsOnOneLine(cleaned).split(LINE_BREAK)) {
    const trimmed = written.trim();
    const plain = { block, marked: false, quoted: false, title: false };
    if (exact.has(trimmed) || isOnePlainWord(trimmed)) {
      // A leading tab is an empty cell, which keeps a table's columns in step.
      lines.push({ ...plain, text: written[0] === '\t' ? written : trimmed, exact: exact.has(trimmed) });
      continue;
    }
    const unquoted = trimmed.replace(/^>[> ]*/, '');
    const [prefix = '', sender] = CHAT_PREFIX.exec(unquoted) ?? [];
    const said = unquoted.slice(prefix.length).trim();
    const previous = lines.at(-1);
    if (UNDERLINE.test(said) && previous?.block === block) previous.title = true;
    else if (!prefix && (said === '' || RULE.test(said))) block++;
    else {
      const untitled = said.replace(/^#{1,6} /, '');
      const body = withoutMarkers(untitled, numbering);
      const marked = body !== untitled && !untitled.startsWith(body.slice(0, 2) || '\n');
      // "and cow" under "key, car" ends that series.
      const own = /^(?:and|en) \S+$/.test(body) && lines.slice(-2).some(isSeries) ? body.replace(/^\w+ /, '') : body;
      lines.push({
        text: written[0] === '\t' && !marked ? `\t${own}` : own,
        block: prefix ? ++block : block,
        marked,
        quoted: unquoted !== trimmed,
        title: untitled !== said,
        sender: prefix ? (sender ?? '') : undefined,
      });
    }
  }
  return lines;
}
