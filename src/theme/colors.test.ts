import {
  darkColors,
  getToneTint,
  lightColors,
  toneColorNames,
  withAlpha,
} from './colors';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'surfaceRaised'] as const;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'credit',
  'success',
  'danger',
] as const;
const TINTED_TONES = ['accent', 'credit', 'success', 'danger'] as const;

/** Reads channel 0 to 3 (red, green, blue, alpha) as a fraction. */
function readChannel(hexColor: string, index: number) {
  return (
    parseInt(hexColor.slice(1 + index * 2, 3 + index * 2) || 'ff', 16) / 255
  );
}

/** WCAG relative luminance of `color` drawn over the opaque `base`. */
function calculateLuminance(color: string, base = color) {
  const alpha = readChannel(color, 3);
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const value =
      readChannel(color, index) * alpha +
      readChannel(base, index) * (1 - alpha);
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);
}

function calculateContrast(text: string, fill: string, base = fill) {
  const ratio =
    (calculateLuminance(text) + 0.05) / (calculateLuminance(fill, base) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  describe.each(SURFACES)('on %s', surface => {
    test.each(TEXT_COLORS)('%s has enough contrast', textColor => {
      expect(
        calculateContrast(colors[textColor], colors[surface]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });

    test.each(TINTED_TONES)('%s has enough contrast on its own tint', tone => {
      const {backgroundColor} = getToneTint(colors, tone);

      expect(
        calculateContrast(
          colors[toneColorNames[tone]],
          backgroundColor,
          colors[surface],
        ),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    });
  });

  test.each(['accent', 'destructive'] as const)(
    'a button filled with %s has enough contrast',
    fill => {
      expect(
        calculateContrast(colors.onAccent, colors[fill]),
      ).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );
});

test('withAlpha pads a small alpha to two digits', () => {
  expect(withAlpha('#2F68EE', 0.02)).toBe('#2F68EE05');
});
