import { PALETTES } from '@spokeway/core/design/colors';
import { FONT_SIZES, RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { type Theme, useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';

export type CardTone = 'maneuver' | 'warning' | 'neutral';

/** At or below this window height, the card shrinks to leave room for the map. */
const COMPACT_WINDOW_HEIGHT = 640;

export function getCardColors({ colors }: Theme, tone: CardTone) {
  // Turquoise would dazzle at night, so a maneuver has the light theme's teal in both themes.
  const { accent, onAccent, shadow } = PALETTES.light;
  return {
    maneuver: { background: accent, foreground: onAccent, footer: shadow },
    warning: {
      background: colors.warningContainer,
      foreground: colors.warning,
      footer: colors.raised,
    },
    neutral: { background: colors.raised, foreground: colors.text, footer: colors.raised },
  }[tone];
}

interface GuidanceCardProps {
  tone: CardTone;
  renderIcon(props: { size: number; color: string }): ReactNode;
  /** A distance in large figures, which replaces `title` as the first line. */
  distance?: string;
  title: string;
  message?: string;
  footer?: ReactNode;
}

/** The frame of the card at the top of the Navigation screen. */
export function GuidanceCard({
  tone,
  renderIcon,
  distance,
  title,
  message,
  footer,
}: GuidanceCardProps) {
  const theme = useTheme();
  const isCompact = useWindowDimensions().height <= COMPACT_WINDOW_HEIGHT;
  const { background, foreground: color, footer: footerColor } = getCardColors(theme, tone);
  const fontSize = isCompact ? FONT_SIZES.display : FONT_SIZES.maneuver;
  const textProps = { maxFontSizeMultiplier: MAX_COMPACT_FONT_SCALE, numberOfLines: 4 };

  return (
    <View style={[styles.card, theme.floatingStyle, { backgroundColor: background }]}>
      <View accessible style={[styles.main, isCompact && styles.compactMain]}>
        {renderIcon({ size: isCompact || !distance ? 40 : 60, color })}
        <View style={styles.texts}>
          {distance && (
            <Text variant="figure" style={{ color, fontSize, lineHeight: fontSize + 4 }}>
              {distance}
            </Text>
          )}
          <Text
            variant="bodyStrong"
            aria-live="polite"
            style={[!isCompact && styles.title, { color }]}
            {...textProps}
          >
            {title}
          </Text>
          {message && (
            <Text variant="label" style={{ color }} {...textProps}>
              {message}
            </Text>
          )}
        </View>
      </View>
      {footer && <View style={[styles.footer, { backgroundColor: footerColor }]}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.xl },
  main: { alignItems: 'center', flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
  compactMain: { gap: SPACING.md, paddingVertical: SPACING.md },
  texts: { flex: 1, gap: 2 },
  title: { fontSize: FONT_SIZES.heading, lineHeight: 24 },
  footer: { borderBottomLeftRadius: RADII.xl, borderBottomRightRadius: RADII.xl },
});
