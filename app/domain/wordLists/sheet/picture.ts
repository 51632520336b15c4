export interface Grey {
  width: number;
  height: number;
  /** Row by row, 0 for black. */
  pixels: Uint8ClampedArray<ArrayBuffer>;
}

const INK = 140;
const FAINT_INK = 215;
const PATCHES_ALONG = 60;

/** Measures each pixel against the paper around it, which takes out shadows and turns a dark desk white. */
export function evenLight({ width, height, pixels }: Grey): Grey {
  const patch = Math.ceil(Math.max(width, height) / PATCHES_ALONG);
  const columns = Math.ceil(width / patch);
  const rows = Math.ceil(height / patch);
  const brightest = new Uint8Array(columns * rows);
  for (let y = 0; y < height; y += 2) {
    for (let x = 0; x < width; x += 2) {
      const at = Math.floor(y / patch) * columns + Math.floor(x / patch);
      brightest[at] = Math.max(brightest[at]!, pixels[y * width + x]!);
    }
  }

  // A patch on the edge of the page takes its darker neighbour's light, or the desk in it would pass for ink.
  const paper = brightest.map((own, at) => {
    const around = [-columns, 0, columns].flatMap((row) => [-1, 0, 1].map((step) => brightest[at + row + step] ?? own));
    return Math.min(...around);
  });

  /** The two patches whose centres a position lies between, and how far along it is. */
  const between = (position: number, count: number): [number, number, number] => {
    const exact = Math.min(Math.max(position / patch - 0.5, 0), count - 1);
    return [Math.floor(exact), Math.ceil(exact), exact % 1];
  };
  const across = Array.from({ length: width }, (_, x) => between(x, columns));
  const row = new Float32Array(columns);
  const even = new Uint8ClampedArray(pixels.length);
  for (let y = 0; y < height; y++) {
    const [above, below, down] = between(y, rows);
    for (let at = 0; at < columns; at++)
      row[at] = paper[above * columns + at]! * (1 - down) + paper[below * columns + at]! * down;
    for (let x = 0; x < width; x++) {
      const place = across[x]!;
      const light = row[place[0]]! * (1 - place[2]) + row[place[1]]! * place[2] + 8;
      // From 85 % of the paper's light upwards is white, which hides the grain. From 30 % downwards is black.
      even[y * width + x] = (((pixels[y * width + x]! + 8) / light - 0.3) / 0.55) * 255;
    }
  }
  return { width, height, pixels: even };
}

const STEEPEST_DEGREES = 15;
const MOST_POINTS = 30_000;

/** The slope of the lines in radians, clockwise: the angle at which the ink bunches most sharply into rows. */
export function tiltOf({ width, height, pixels }: Grey): number {
  const ink: number[] = [];
  for (let at = 0; at < pixels.length; at++) if (pixels[at]! < INK) ink.push(at);
  const step = Math.ceil(ink.length / MOST_POINTS);
  let best = { tilt: 0, sharpness: 0 };
  for (let degrees = -STEEPEST_DEGREES; degrees <= STEEPEST_DEGREES; degrees += 0.25) {
    const tilt = (degrees * Math.PI) / 180;
    const [sin, cos] = [Math.sin(tilt), Math.cos(tilt)];
    const rows = new Uint32Array(height + 2 * width);
    for (let index = 0; index < ink.length; index += step) {
      const at = ink[index]!;
      rows[Math.round((Math.floor(at / width) * cos - (at % width) * sin + width) / 2)]!++;
    }
    const sharpness = rows.reduce((sum, count) => sum + count * count, 0);
    if (sharpness > best.sharpness) best = { tilt, sharpness };
  }
  return best.tilt;
}

/** Whitens strokes that are far longer than any letter's: table borders, writing lines and the edge of the page. */
export function eraseRules({ width, height, pixels }: Grey): Grey {
  const longest = Math.max(width, height) / 22;
  const erased = pixels.slice();
  function eraseAlong(start: number, step: number, length: number, sideways: number): void {
    let run = 0;
    for (let index = 0; index <= length; index++) {
      if (index < length && pixels[start + index * step]! < FAINT_INK) run++;
      else {
        for (let back = run > longest ? run : 0; back > 0; back--) {
          const at = start + (index - back) * step;
          erased[at - sideways] = erased[at] = erased[at + sideways] = 255;
        }
        run = 0;
      }
    }
  }
  for (let y = 0; y < height; y++) eraseAlong(y * width, 1, width, width);
  for (let x = 0; x < width; x++) eraseAlong(x, width, height, 1);
  return { width, height, pixels: erased };
}

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** The bounds of the connected ink that `start` is part of. It is wiped from `unvisited` on the way. */
function blotAt(start: number, unvisited: Uint8ClampedArray, width: number): Bounds {
  const bounds = { left: width, right: 0, top: Infinity, bottom: 0 };
  const waiting = [start];
  for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
    if (!(unvisited[at]! < FAINT_INK)) continue;
    unvisited[at] = 255;
    bounds.left = Math.min(bounds.left, at % width);
    bounds.right = Math.max(bounds.right, at % width);
    bounds.top = Math.min(bounds.top, Math.floor(at / width));
    bounds.bottom = Math.max(bounds.bottom, Math.floor(at / width));
    waiting.push(at - 1, at + 1, at - width, at + width);
  }
  return bounds;
}

/** A square with ink in all four corners and none inside. The corners of an O or a D are round. */
function isTickBox({ width, pixels }: Grey, { left, right, top, bottom }: Bounds): boolean {
  const [wide, high] = [right - left, bottom - top];
  if (wide < 12 || Math.abs(wide - high) > 0.15 * wide) return false;
  const isInk = (across: number, down: number): boolean =>
    pixels[Math.round(top + down * high) * width + Math.round(left + across * wide)]! < FAINT_INK;
  const [edges, inside] = [
    [0.06, 0.94],
    [0.3, 0.5, 0.7],
  ];
  const hasSides = edges.every((edge) =>
    [0.07, 0.3, 0.5, 0.7, 0.93].every((along) => isInk(edge, along) && isInk(along, edge)),
  );
  return hasSides && !inside.some((across) => inside.some((down) => isInk(across, down)));
}

/** Whitens empty tick boxes, which would be read as letters. */
export function eraseTickBoxes(picture: Grey): Grey {
  const { width, pixels } = picture;
  const [unvisited, erased] = [pixels.slice(), pixels.slice()];
  for (let at = 0; at < unvisited.length; at++) {
    if (unvisited[at]! >= FAINT_INK) continue;
    const blot = blotAt(at, unvisited, width);
    if (!isTickBox(picture, blot)) continue;
    for (let y = blot.top - 2; y <= blot.bottom + 2; y++)
      erased.fill(255, Math.max(0, y * width + blot.left - 2), Math.max(0, y * width + blot.right + 3));
  }
  return { ...picture, pixels: erased };
}
