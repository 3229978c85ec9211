import { type Palette, PALETTES, PLACE_TINTS, TRANSIT_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** WCAG 2 relative luminance. */
function getLuminance(color: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function pairWithSurfaces(foregrounds: (keyof Palette)[]) {
  return foregrounds.flatMap(foreground =>
    ['background', 'raised', 'surface'].map(background => [foreground, background]),
  );
}

describe.each(Object.entries(PALETTES))('%s palette', (_scheme, palette) => {
  test.each([
    ...pairWithSurfaces(['text', 'textSecondary', 'accent', 'error', 'success', 'warning']),
    ['textSecondary', 'surfaceStrong'],
    ['onAccent', 'accent'],
    ['accent', 'accentContainer'],
    ['accent', 'errorContainer'],
    ['accent', 'warningContainer'],
    ['error', 'errorContainer'],
    ['warning', 'warningContainer'],
    ['onNodeBadge', 'nodeBadge'],
  ])('%s text on %s meets WCAG AA', (foreground, background) => {
    const contrast = getContrast(palette[foreground], palette[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(pairWithSurfaces(['controlOutline', 'rating']))(
    'a %s graphic on %s meets WCAG AA',
    (foreground, background) => {
      const contrast = getContrast(palette[foreground], palette[background]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
    },
  );
});

test.each(['rail', 'bus'])('the label of a %s line meets WCAG AA', vehicle => {
  const contrast = getContrast(TRANSIT_COLORS.label, TRANSIT_COLORS[vehicle]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.entries(PLACE_TINTS))('the icon on the %s tint meets WCAG AA', (_name, tint) => {
  expect(getContrast(tint.icon, tint.background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
});
