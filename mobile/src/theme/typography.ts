import { FONT_SIZES } from '@spokeway/core/design/dimensions';
import { StyleSheet } from 'react-native';

// The file name, which Android resolves, equals the PostScript name, which iOS resolves.
const BRAND_FONT = 'Comfortaa-Bold';

/** The limit of the system font scale for labels that share a row of fixed width. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: BRAND_FONT, fontSize: FONT_SIZES.display, lineHeight: 40 },
  title: { fontFamily: BRAND_FONT, fontSize: FONT_SIZES.title, lineHeight: 30 },
  heading: { fontFamily: BRAND_FONT, fontSize: FONT_SIZES.heading, lineHeight: 26 },
  subheading: { fontFamily: BRAND_FONT, fontSize: FONT_SIZES.body, lineHeight: 22 },
  figure: {
    fontSize: FONT_SIZES.title,
    lineHeight: 28,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  body: { fontSize: FONT_SIZES.body, lineHeight: 23 },
  bodyStrong: { fontSize: FONT_SIZES.body, lineHeight: 22, fontWeight: '600' },
  label: { fontSize: FONT_SIZES.label, lineHeight: 19 },
  labelStrong: { fontSize: FONT_SIZES.label, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: FONT_SIZES.caption, lineHeight: 16 },
  captionStrong: { fontSize: FONT_SIZES.caption, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof TEXT_STYLES;

/**
 * How far each variant grows with the system font scale. As on Android 14, larger text grows less,
 * so that a long word still fits a line and a heading stays larger than the text below it.
 */
export const MAX_FONT_SCALES: Record<TextVariant, number> = {
  display: 1.35,
  title: 1.5,
  heading: 1.6,
  subheading: 1.65,
  figure: MAX_COMPACT_FONT_SCALE,
  body: 1.75,
  bodyStrong: 1.75,
  label: 1.8,
  labelStrong: 1.8,
  caption: 1.85,
  captionStrong: 1.85,
};
