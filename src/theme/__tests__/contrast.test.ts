import { darkColors, lightColors } from '../colors';
import { heroColors, printColors, speciesColors, verdictColors } from '../fixedColors';

// WCAG 2.2, level AA.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const TONES = ['primary', 'success', 'warning', 'error'];
const TONE_PAIRS = TONES.map((tone) => [tone, `${tone}Container`]);

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const luminances = [foreground, background].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_name, colors) => {
  it.each([
    ...['onSurface', 'onSurfaceVariant', ...TONES].flatMap((foreground) =>
      ['background', 'surface', 'surfaceVariant', 'tintPurple', 'tintBlue'].map((background) => [
        foreground,
        background,
      ]),
    ),
    ...TONE_PAIRS,
    ['onPrimary', 'primary'],
    ['onError', 'error'],
    ['inverseOnSurface', 'inverseSurface'],
    ['inversePrimary', 'inverseSurface'],
  ])('meets text contrast for %s on %s', (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['outline', 'chartPrimary', 'chartSecondary', 'chartTertiary'])('meets graphic contrast for %s', (token) => {
    expect(computeContrast(colors[token], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

it.each(Object.entries({ ...verdictColors, hero: heroColors }))(
  'meets text contrast across the %s gradient',
  (_name, { foreground, gradient }) => {
    const contrasts = gradient.map((background) => computeContrast(foreground, background));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);

it.each(Object.entries(speciesColors))(
  'meets graphic contrast for the %s avatar',
  (_name, { foreground, background }) => {
    expect(computeContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  },
);

it.each([
  ...TONE_PAIRS,
  ['text', 'background'],
  ['mutedText', 'background'],
  ['onHeader', 'header'],
  ['headerAccent', 'header'],
])('meets text contrast in print for %s on %s', (foreground, background) => {
  expect(computeContrast(printColors[foreground], printColors[background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
