// Text recognisers join a whole row with single spaces, or scatter it. Only the positions tell columns from phrases.

interface Point {
  x: number;
  y: number;
}

export interface SeenWord {
  text: string;
  /** Clockwise from the word's own top left. */
  corners: readonly [Point, Point, Point, Point];
}

interface Box {
  text: string;
  left: number;
  right: number;
  middle: number;
  height: number;
}

/** In widths of a letter. A space is about half of one, and a little over one in a typewriter's font. */
const COLUMN_GAP = 1.6;
/** In distances between rows. */
const PARAGRAPH_GAP = 1.6;
/** What a tick box or a bullet is mistaken for. */
const MISREAD_MARK = /^(?:[[\]|(){}OoQDCUJLlI01]{2,3}|[OoQDCU0e¢«»°®©=+_[\]])$/;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** Turns the page so that its words run level, whichever way up it was photographed. */
function levelled(words: SeenWord[]): Box[] {
  const run = (axis: keyof Point): number => sum(words.map(({ corners }) => corners[1][axis] - corners[0][axis]));
  const tilt = Math.atan2(run('y'), run('x'));
  const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
  return words.map(({ text, corners }) => {
    const xs = corners.map(({ x, y }) => x * cos + y * sin);
    const ys = corners.map(({ x, y }) => y * cos - x * sin);
    const height = Math.max(...ys) - Math.min(...ys);
    return { text, left: Math.min(...xs), right: Math.max(...xs), middle: sum(ys) / 4, height };
  });
}

/** Each word joins the row whose last word is level with it, so that a row may bend with the paper. */
function rowsOf(boxes: Box[]): Box[][] {
  const rows: Box[][] = [];
  for (const box of boxes.sort((a, b) => a.left - b.left)) {
    let nearest = { row: undefined as Box[] | undefined, offset: 0.6 };
    for (const row of rows) {
      const last = row.at(-1)!;
      const offset = Math.abs(last.middle - box.middle) / Math.max(last.height, box.height);
      if (offset < nearest.offset && box.left > (last.left + last.right) / 2) nearest = { row, offset };
    }
    if (nearest.row) nearest.row.push(box);
    else rows.push([box]);
  }
  return rows.sort((a, b) => a[0]!.middle - b[0]!.middle);
}

function textOfRow(row: Box[]): string {
  const letter = sum(row.map(({ left, right }) => right - left)) / sum(row.map(({ text }) => text.length));
  const cells = row.map(({ text, left }, at) => {
    const before = row[at - 1];
    const startsCell = !before || left - before.right > COLUMN_GAP * letter;
    const shown = startsCell && MISREAD_MARK.test(text) ? '•' : text === '|' && !startsCell ? 'I' : text;
    return (before ? (startsCell ? '\t' : ' ') : '') + shown;
  });
  return cells.join('');
}

/** The sheet as text for the reader: a line for each row, a tab between columns, a blank line between paragraphs. */
export function textOfSheet(words: SeenWord[]): string {
  const rows = rowsOf(levelled(words.filter(({ text }) => text.trim())));
  const steps = rows.map((row, at) => row[0]!.middle - (rows[at - 1] ?? row)[0]!.middle);
  const usual = [...steps].sort((a, b) => a - b)[steps.length >> 1] ?? 0;
  return rows.map((row, at) => (steps[at]! > PARAGRAPH_GAP * usual ? '\n' : '') + textOfRow(row)).join('\n');
}
