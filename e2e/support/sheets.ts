import type { Page } from '@playwright/test';

export interface SheetPhoto {
  title: string;
  instruction?: string;
  /** In reading order, row by row. */
  words: string[];
  columns: number;
  font: string;
  degrees: number;
  /** How much light the darkest corner loses, from 0 to 1. */
  shadow: number;
  marks?: 'boxes' | 'numbers' | 'bullets' | 'grid';
  blur?: number;
}

export const PHOTO_SIZE: [number, number] = [1200, 1600];

/** A JPEG of a printed sheet lying askew on a desk, in uneven light, with a camera's grain. */
export async function photograph(page: Page, sheet: SheetPhoto): Promise<Buffer> {
  // A string, because the bench's compiler adds helpers to functions that the page does not have.
  const jpeg =
    await page.evaluate<string>(`(({ title, instruction, words, columns, font, degrees, shadow, marks, blur = 0.7 }) => {
    const [width, height] = ${JSON.stringify(PHOTO_SIZE)};
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const pen = canvas.getContext('2d');
    pen.fillStyle = '#5a4632';
    pen.fillRect(0, 0, width, height);
    pen.translate(width / 2, height / 2);
    pen.rotate((degrees * Math.PI) / 180);
    pen.translate(-500, -700);
    pen.fillStyle = '#efeadf';
    pen.fillRect(0, 0, 1000, 1400);
    pen.fillStyle = pen.strokeStyle = '#2b2b30';
    pen.lineWidth = 2;
    pen.font = 'bold 42px sans-serif';
    pen.fillText(title, 80, 130);
    pen.font = '24px serif';
    pen.fillText('Name: ______________      Date: __________', 80, 200);
    pen.fillText(instruction ?? '', 80, 260);
    pen.fillText('Page 1 of 1', 440, 1330);
    pen.font = font;
    words.forEach((word, at) => {
      const [x, y] = [80 + ((at % columns) * 840) / columns, 380 + Math.floor(at / columns) * 76];
      if (marks === 'boxes') pen.strokeRect(x, y - 22, 22, 22);
      if (marks === 'grid') pen.strokeRect(x, y - 48, 840 / columns, 76);
      const mark = { numbers: at + 1 + '. ', bullets: '•  ' }[marks] ?? '';
      pen.fillText(mark + word, x + ({ boxes: 40, grid: 20 }[marks] ?? 0), y);
    });
    pen.resetTransform();
    const light = pen.createRadialGradient(250, 300, 100, 250, 300, 1500);
    light.addColorStop(0, 'transparent');
    light.addColorStop(1, 'rgb(0 0 0 / ' + shadow + ')');
    pen.fillStyle = light;
    pen.fillRect(0, 0, width, height);
    pen.filter = 'blur(' + blur + 'px)';
    pen.drawImage(canvas, 0, 0);
    const image = pen.getImageData(0, 0, width, height);
    for (let at = 0, seed = 1; at < image.data.length; at += 4) {
      seed = (seed * 16807) % 2147483647;
      for (let colour = 0; colour < 3; colour++) image.data[at + colour] += (seed % 17) - 8;
    }
    pen.putImageData(image, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.8).split(',')[1];
  })(${JSON.stringify(sheet)})`);
  return Buffer.from(jpeg, 'base64');
}

export const WORKSHEET: SheetPhoto = {
  title: 'Listening list: week 3',
  instruction: 'Read each word slowly to your child, once a day.',
  words: ['cat', 'key', 'ice cream', 'cup', 'cow', 'kite', 'teddy bear', 'cake', 'duck', 'sock', 'de kip', 'koek'],
  columns: 3,
  font: '32px sans-serif',
  degrees: 4,
  shadow: 0.6,
  marks: 'boxes',
};
