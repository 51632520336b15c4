// Tables with a header row: the header is set aside, and so are the columns that hold no words.
import type { Line } from './lines';
import { isTerm } from './headings';
import { setOf, tokensOf } from './vocabulary';

const WORD_COLUMNS = setOf(`
  word words woord woorden doelwoord phrase phrases item items initial medial final beginning start middle end
  initiaal mediaal finaal begin midden eind einde vooraan achteraan contrast pair paar
`);
const OTHER_COLUMNS = setOf(`
  no nr number nummer id sound phoneme klank position positie ipa pronunciation transcription uitspraak syllables
  lettergrepen note notes comment comments opmerking opmerkingen notitie notities tip cue picture image plaatje
  afbeelding done tick check correct score result gedaan goed date datum week day dag times keer repeats trial level
  category categorie type meaning translation betekenis vertaling example voorbeeld sentence zin language taal
  mon tue tues wed thu thur thurs fri sat sun m t w f s ma di wo do vr za zo
  monday tuesday wednesday thursday friday saturday sunday maandag dinsdag woensdag donderdag vrijdag zaterdag zondag
`);
const TICK_GRID = /^(?:mon tues? wed|ma di wo|m t w)\b/;

/** The cells of a row. A cell in double quotes may hold the separator. */
function cellsOf(text: string, separator: string): string[] {
  if (separator === '  ') return text.trim().split(/ {2,}/);
  const cells = [''];
  let inQuotes = false;
  for (const letter of separator === '|' ? text.replace(/^\||\|$/g, '') : text) {
    if (letter === '"') inQuotes = !inQuotes;
    if (letter === separator && !inQuotes) cells.push('');
    else cells[cells.length - 1] += letter;
  }
  return cells;
}

const separatorOf = (text: string): string | undefined => ['\t', '|', ';', ',', '  '].find((one) => text.includes(one));

type Column = 'words' | 'other' | 'unknown';

function columnOf(name: string): Column {
  const tokens = tokensOf(name);
  const last = tokens.findLast((token) => !/^\d/.test(token));
  if (last === undefined) return 'other';
  if (tokens.length > 3) return 'unknown';
  if (tokens.some((token) => WORD_COLUMNS.has(token)))
    return /^word (?:position|type)/i.test(name.trim()) ? 'other' : 'words';
  return OTHER_COLUMNS.has(last) ? 'other' : last === 'target' || isTerm(last) ? 'words' : 'unknown';
}

interface Table {
  separator: string;
  columns: Column[];
}

function tableHeadedBy(line: Line, next: Line | undefined): Table | undefined {
  const separator = separatorOf(line.text.trim());
  if (!separator || !next || line.exact || /:|!/.test(line.text)) return undefined;
  const names = cellsOf(line.text, separator);
  if (names.some((name) => /^"?\d+"?$/.test(name.trim())) && !/wo+rd/i.test(line.text)) return undefined;
  const columns = names.map(columnOf);
  const named = columns.filter((_, index) => tokensOf(names[index] ?? '').length > 0);
  const known = named.filter((column) => column !== 'unknown').length;
  // A header that is only a guess would hide whole columns, so the row under it must fit.
  const below = cellsOf(next.text, separator).length;
  const fits = below > 1 && (below <= names.length || !line.text.includes(', '));
  const isHeader = named.includes('words') && known >= 0.6 * named.length && fits;
  const isGrid = separator !== ',' && named.length > 4 && known === named.length && !next.text.includes(',');
  if (isGrid && !named.includes('words')) return { separator, columns: ['words', ...columns.slice(1)] };
  return line.title || isHeader || isGrid ? { separator, columns } : undefined;
}

const POSITION = /^"?(?:initial|medial|final|start|middle|end|begin|midden|eind|initiaal|mediaal|finaal)"?$/i;

/** Rows with no header still show their shape: "cat,k,initial" above "duck,k,final". */
function tableStartedBy(line: Line, next: Line | undefined): Table | undefined {
  const separator = separatorOf(line.text.trim());
  if (!separator || !next || line.text.includes(', ')) return undefined;
  const [cells, below] = [cellsOf(line.text, separator), cellsOf(next.text, separator)];
  const isPosition = (cell = ''): boolean => POSITION.test(cell.trim());
  const position = cells.findIndex((cell, at) => isPosition(cell) && isPosition(below[at]));
  const word = cells.findIndex((cell) => /\p{L}{2}/u.test(cell));
  if (position < 0 || position === word) return undefined;
  return { separator, columns: cells.map((_, at) => (at === word ? 'words' : 'other')) };
}

/** A cross or a score in a cell. */
export const isTick = (cell: string): boolean => /^(?:[xvo]|\d+)$/i.test(cell);

export const isTickGridHeader = (text: string): boolean =>
  TICK_GRID.test(
    tokensOf(text)
      .join(' ')
      .replace(/^(?:word|woord) /, ''),
  );

export interface Row extends Line {
  /** The cells of columns that hold no words. */
  notes?: string[];
}

export function readTables(lines: Line[]): Row[] {
  let table: Table | undefined;
  return lines.map((line, index): Row => {
    const next = lines[index + 1];
    const headed = tableHeadedBy(line, next);
    const isOwnRow = !!table && !line.title && line.block === lines[index - 1]?.block;
    if (headed && !isOwnRow && (line.title || !tableStartedBy(line, next))) {
      table = headed;
      return { ...line, title: true };
    }
    table ??= tableStartedBy(line, next);
    if (!table || line.exact) return line;
    const { separator, columns } = table;
    const cells = cellsOf(line.text, separator);
    // A row's number has been taken off as numbering, and its cell with it.
    if (line.marked && columns[0] === 'other' && cells.length < columns.length) cells.unshift('');
    if (cells.length < 2 || cells.length > columns.length + 1) {
      table = undefined;
      return line;
    }
    const holdsWords = (at: number): boolean =>
      columns[at] === 'words' || (columns[at] !== 'other' && !(columns.includes('words') && columns.includes('other')));
    const notes = cells.filter((_, at) => !holdsWords(at));
    return { ...line, marked: true, text: cells.filter((_, at) => holdsWords(at)).join('\t'), notes };
  });
}
