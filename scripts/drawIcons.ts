// Draws the app's icons from the mouse. Run `npx tsx scripts/drawIcons.ts` after changing it, and commit the pictures.
import { chromium } from '@playwright/test';
import { CANVAS, MIRROR, paintOf, PARTS, type Shape } from '@/components/Mouse/drawing';
import { palette } from '@/design-system/primitives/palette';
import { findChromium } from './findChromium';

interface Icon {
  pixels: number;
  /** The square of the canvas that shows: its side, and its centre's height. */
  side: number;
  centre: number;
  shapes: Shape[];
  ground?: string;
  /** Android tints these by their opacity alone. */
  stencil?: boolean;
}

const whole = Object.values(PARTS).flat();
const bust = [...PARTS.body, ...PARTS.head];

// Android may crop an adaptive icon to a circle 61 % as wide as the picture.
const ICONS: Record<string, Icon> = {
  icon: { pixels: 1024, side: 396, centre: 156, shapes: bust, ground: palette.night.card },
  'adaptive-icon': { pixels: 1024, side: 680, centre: 136, shapes: PARTS.head },
  'monochrome-icon': { pixels: 1024, side: 680, centre: 136, shapes: PARTS.head, stencil: true },
  'notification-icon': { pixels: 96, side: 364, centre: 146, shapes: PARTS.head, stencil: true },
  splash: { pixels: 768, side: 540, centre: 196, shapes: whole },
  favicon: { pixels: 64, side: 356, centre: 146, shapes: PARTS.head },
};

const CUT_OUT: Shape['color'][] = ['features', 'cushion', 'headphonesShade', 'pinkShade', 'pink'];

function tag(name: string, attributes: Record<string, unknown>, ...children: string[]): string {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key.replace(/^stroke(?=[A-Z])/, 'stroke-')}="${value}"`);
  return `<${name} ${written.join(' ')}>${children.join('')}</${name}>`;
}

function draw({ pixels, side, centre, shapes, ground, stencil }: Icon): string {
  const square = { x: (CANVAS - side) / 2, y: centre - side / 2, width: side, height: side };
  const stencilColor = ({ color }: Shape): string => (CUT_OUT.includes(color) ? 'black' : 'white');
  const paths = shapes
    .filter(({ opacity }) => !stencil || !opacity)
    .flatMap((shape) => {
      const paint = paintOf(shape, stencil ? stencilColor(shape) : palette.mouse[shape.color]);
      return (shape.pair ? [undefined, MIRROR] : [undefined]).map((transform) => tag('path', { ...paint, transform }));
    });
  const content = stencil
    ? [tag('mask', { id: 'mouse' }, ...paths), tag('rect', { ...square, fill: 'white', mask: 'url(#mouse)' })]
    : [tag('rect', { ...square, fill: ground ?? 'none' }), ...paths];
  const frame = { width: pixels, height: pixels, viewBox: Object.values(square).join(' '), display: 'block' };
  return tag('svg', frame, ...content);
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setContent(draw(icon));
    await page.locator('svg').screenshot({ path: `app/assets/${name}.png`, omitBackground: !icon.ground });
  }
  await browser.close();
}

void drawIcons();
