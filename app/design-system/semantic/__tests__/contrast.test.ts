import { listeningColors, schemes } from '../schemes';

const luminance = (hex) => {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
};
const contrast = (a, b) => {
  const [light, dark] = [luminance(a), luminance(b)].sort((x, y) => y - x);
  return (light + 0.05) / (dark + 0.05);
};

test('the measure agrees with WCAG on black and white', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(Object.entries(schemes))('%s', (_, colors) => {
  const { onAccent, ...tones } = colors.text;
  // A control is filled with the accent or labelled in another tone, never labelled in the accent.
  const pairs = Object.keys(tones)
    .flatMap((tone) => Object.keys(colors.ground).map((ground) => [tone, ground]))
    .filter(([tone, ground]) => tone !== 'accent' || ground !== 'control');

  test.each(pairs)('%s text on %s meets AA', (tone, ground) => {
    expect(contrast(tones[tone], colors.ground[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test('text on the accent meets AA', () => {
    expect(contrast(onAccent, colors.accent.fill)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['screen', 'card'])('a field outline can be seen on %s', (ground) => {
    expect(contrast(colors.line.strong, colors.ground[ground])).toBeGreaterThanOrEqual(3);
  });

  test('the listening screen is darker', () => {
    expect(luminance(listeningColors.ground)).toBeLessThan(luminance(colors.ground.screen));
  });
});
