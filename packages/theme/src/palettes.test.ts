import { jobColors, palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(part =>
      part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [low, high] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

const TEXT_ON_GROUND = [
  ...['text', 'muted', 'accent', 'success', 'warning', 'danger'].flatMap(text =>
    ['page', 'surface', 'fill', 'accentTint'].map(ground => [text, ground]),
  ),
  ['success', 'successTint'],
  ['warning', 'warningTint'],
  ['danger', 'dangerTint'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onPause', 'pause'],
];

describe.each(Object.entries(palettes))('the %s palette', (_, colors) => {
  test.each(TEXT_ON_GROUND)('%s text is readable on %s', (text, ground) => {
    expect(contrast(colors[text], colors[ground])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['page', 'surface'])(
    'the edge of a field shows on the %s',
    ground => {
      expect(contrast(colors.outline, colors[ground])).toBeGreaterThanOrEqual(
        3,
      );
    },
  );

  test.each(Object.entries(jobColors))(
    'a %s job shows on a card',
    (__, color) => {
      expect(contrast(color, colors.surface)).toBeGreaterThanOrEqual(3);
    },
  );
});
