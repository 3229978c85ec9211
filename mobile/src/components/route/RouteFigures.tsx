import type { Route } from '@spokeway/core/api/generated';
import { FONT_SIZES, SPACING } from '@spokeway/core/design/dimensions';
import type { Quantity } from '@spokeway/core/format/createFormatters';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import { FIGURE_NAMES, getRouteFigures } from '@spokeway/core/route/routeFigures';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { Text } from '../common/Text';

/** More characters in the four values, as on a tour of 100 km, need smaller type to share a row. */
const MAX_REGULAR_LENGTH = 15;

interface RouteFiguresProps {
  route: Pick<Route, 'distanceM' | 'durationS' | 'ascentM' | 'descentM'>;
  /** Mutes figures that belong to a previous plan. */
  isStale?: boolean;
}

export function RouteFigures({ route, isStale }: RouteFiguresProps) {
  const { t } = useTranslation();
  const figures = getRouteFigures(useFormatters(), route);
  const isCompact =
    FIGURE_NAMES.map(name => figures[name]?.value).join('').length > MAX_REGULAR_LENGTH;

  return (
    <View style={styles.row}>
      {FIGURE_NAMES.map(name => (
        <Figure
          key={name}
          label={t(`route.${name}`)}
          quantity={figures[name]}
          isStale={isStale}
          isCompact={isCompact}
        />
      ))}
    </View>
  );
}

interface FigureProps {
  label: string;
  /** Null shows a dash. */
  quantity: Quantity | null;
  isStale?: boolean;
  isCompact?: boolean;
}

export function Figure({ label, quantity, isStale, isCompact }: FigureProps) {
  const { t } = useTranslation();
  const color = isStale ? 'textSecondary' : 'text';
  const valueText = quantity ? `${quantity.value} ${quantity.unit}` : t('route.unknownFigure');

  return (
    <View accessible role="group" aria-label={`${label} ${valueText}`}>
      <Text variant="figure" color={color} style={isCompact && styles.compactValue}>
        {quantity?.value ?? '–'}
        <Text variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {quantity && ` ${quantity.unit}`}
        </Text>
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  compactValue: { fontSize: FONT_SIZES.heading },
});
