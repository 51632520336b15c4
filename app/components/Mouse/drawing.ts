// The mouse, as plain data, so that the screens and the app's icons are drawn from one source.
import type { listeningColors } from '@/design-system';

export const CANVAS = 400;
/** Reflects the left half of the canvas onto the right. */
export const MIRROR = `matrix(-1 0 0 1 ${CANVAS} 0)`;

export interface Shape {
  path: string;
  color: keyof typeof listeningColors.mouse;
  /** Makes it a line of this width. */
  line?: number;
  opacity?: number;
  /** Drawn on both sides. */
  pair?: boolean;
}

function oval(x: number, y: number, across: number, down = across, tilt = 0): string {
  const radians = (tilt * Math.PI) / 180;
  const [dx, dy] = [across * Math.cos(radians), across * Math.sin(radians)];
  const halfTo = (side: number): string =>
    `A${across} ${down} ${tilt} 0 1 ${(x + side * dx).toFixed(2)} ${(y + side * dy).toFixed(2)}`;
  return `M${(x - dx).toFixed(2)} ${(y - dy).toFixed(2)}${halfTo(1)}${halfTo(-1)}Z`;
}

const tail: Shape[] = [
  { path: 'M255 366C300 380 346 366 350 330C353 303 322 294 315 314C312 324 321 331 328 326', color: 'pink', line: 8 },
];

const body: Shape[] = [
  {
    path: 'M200 232C146 232 118 296 118 336C118 372 158 384 200 384S282 372 282 336C282 296 254 232 200 232Z',
    color: 'fur',
  },
  {
    path: 'M200 268C170 268 153 310 153 338C153 364 175 374 200 374S247 364 247 338C247 310 230 268 200 268Z',
    color: 'cream',
  },
  { path: oval(184, 321, 13.5, 11.5, -12), color: 'pink', pair: true },
  {
    path: 'M141 282C132 312 148 334 175 333C180 326 180 316 176 309C164 308 158 300 157 286Z',
    color: 'fur',
    pair: true,
  },
  { path: 'M138 308C142 324 156 333 173 333M160 301Q165 309 175 309', color: 'furShade', line: 3, pair: true },
  {
    path: 'M200 232C176 232 156 246 141 266C158 279 180 283 200 283S242 279 259 266C244 246 224 232 200 232Z',
    color: 'features',
    opacity: 0.13,
  },
];

const feet: Shape[] = [
  { path: oval(150, 377, 27, 14, -6), color: 'pink', pair: true },
  { path: 'M131 386Q131 382 135 379M143 389Q143 384 146 381', color: 'pinkShade', line: 2.6, pair: true },
];

const head: Shape[] = [
  // Ears.
  { path: oval(96, 88, 70, 67, 40), color: 'fur', pair: true },
  { path: oval(99, 91, 52, 48, 40), color: 'pink', pair: true },
  { path: oval(113, 106, 32, 29, 40), color: 'pinkShade', opacity: 0.55, pair: true },
  // The band, behind the head.
  { path: 'M97 192C93 126 138 90 200 90S307 126 303 192', color: 'headphonesShade', line: 19 },
  { path: 'M96 190C92 123 138 87 200 87S308 123 304 190', color: 'headphones', line: 14 },
  { path: 'M138 104Q156 92 178 87', color: 'headphonesShine', line: 4 },
  // Face.
  {
    path: 'M200 98C142 98 104 132 102 194C100 246 148 272 200 272S300 246 298 194C296 132 258 98 200 98Z',
    color: 'fur',
  },
  {
    path: 'M200 196C184 196 178 208 166 216C152 226 146 238 152 250C160 266 182 272 200 272S240 266 248 250C254 238 248 226 234 216C222 208 216 196 200 196Z',
    color: 'cream',
  },
  { path: 'M190 116Q191 124 195 129M202 113Q201 122 202 129M213 117Q211 124 208 129', color: 'furShade', line: 3.4 },
  { path: oval(137, 219, 18, 12.5, 8), color: 'pink', opacity: 0.85, pair: true },
  { path: 'M141 187Q156 204 173 189', color: 'features', line: 5.5, pair: true },
  { path: 'M148 164Q155 159 164 160', color: 'furShade', line: 4, pair: true },
  { path: 'M200 225V233C198 244 186 246 181 238', color: 'features', line: 3.6, pair: true },
  {
    path: 'M200 208C191 208 187 211 187 215C187 221 195 227 200 227S213 221 213 215C213 211 209 208 200 208Z',
    color: 'pinkShade',
  },
  { path: oval(196, 213, 4, 2.2, -10), color: 'cream', opacity: 0.75 },
  // Ear cups.
  { path: oval(103, 194, 17, 41, 4), color: 'cushion', pair: true },
  {
    path: 'M98 156C76 155 64 173 63 192C62 212 72 230 93 231C101 220 104 170 98 156Z',
    color: 'headphones',
    pair: true,
  },
  {
    path: 'M64 204C67 219 77 230 93 231C96 227 98 219 99 210C88 217 73 214 64 204Z',
    color: 'headphonesShade',
    opacity: 0.55,
    pair: true,
  },
  { path: 'M73 187Q75 173 85 167', color: 'headphonesShine', line: 4, pair: true },
  // Whiskers.
  { path: 'M160 236Q132 236 108 246M162 246Q139 251 120 266', color: 'whiskers', line: 2.2, pair: true },
];

/** Back to front. The parts are apart so that they can move. */
export const PARTS = { tail, body, feet, head };

/** The shape's SVG attributes, named as React names them. */
export function paintOf({ path, line, opacity }: Shape, color: string): Record<string, string | number | undefined> {
  const stroke = { fill: 'none', stroke: color, strokeWidth: line, strokeLinecap: 'round', strokeLinejoin: 'round' };
  return { d: path, opacity, ...(line ? stroke : { fill: color }) };
}
