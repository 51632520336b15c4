import { textOfSheet } from '../sheet/layout';

const ROWS = ['cat      ice cream     key', 'de bal   cow           cup'];

test.each([0, 7, -12, 90, 180])('columns part and phrases stay whole on a sheet turned by %d degrees', (degrees) => {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  const turned = (x, y) => ({ x: x * cos - y * sin, y: x * sin + y * cos });
  const words = ROWS.flatMap((row, line) =>
    [...row.matchAll(/\S+/g)].map(({ 0: text, index }) => {
      const [left, right, top] = [10 * index, 10 * (index + text.length), 40 * line];
      return {
        text,
        corners: [turned(left, top), turned(right, top), turned(right, top + 20), turned(left, top + 20)],
      };
    }),
  );
  expect(textOfSheet(words.reverse())).toBe('cat\tice cream\tkey\nde bal\tcow\tcup');
});
