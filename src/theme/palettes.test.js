import { PALETTES } from './palettes';

const TEXT_TOKENS = [
  'onSurface',
  'onSurfaceSecondary',
  'onSurfaceTertiary',
  'tint',
  'statusSuccess',
  'statusWarning',
  'statusError',
  'ctl',
  'atl',
  'tsbLabel',
  'power',
  'heartRate',
];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((token) => [
    [token, 'surface'],
    [token, 'surfaceContainer'],
  ]),
  ...['infoContainer', 'successContainer', 'warningContainer', 'errorContainer'].flatMap((container) => [
    ['onSurfaceSecondary', container],
    ['tint', container],
  ]),
  ['onButtonFill', 'buttonFill'],
  ['onStatusError', 'statusError'],
];

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])('every text token of the %s palette has a contrast of 4.5 or more', (scheme) => {
  const colors = PALETTES[scheme];
  const failingPairs = TOKEN_PAIRS.filter(
    ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
  );
  expect(failingPairs).toEqual([]);
});
