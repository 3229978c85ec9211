import { SPACING } from '@spokeway/core/design/dimensions';
import { useFormatters } from '@spokeway/core/format/useFormatters';
import {
  getNodeSequence,
  type NodeSequenceItem,
  type SequenceNode,
  truncateSequence,
} from '@spokeway/core/route/nodeSequence';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { useTheme } from '../../theme/theme';
import { NodeBadge } from '../common/NodeBadge';
import { Text } from '../common/Text';

const BADGE_SIZE = 28;
const SHORT_LEG_WIDTH = 10;
const LABELED_LEG_WIDTH = 52;

interface NodeSequenceProps {
  nodes: SequenceNode[];
  /** `scroll` and `wrap` show every node with leg distances. `truncated` ends in "+N". */
  layout: 'scroll' | 'wrap' | 'truncated';
  /** For `truncated`, when `nodes` holds only the first ones. */
  totalCount?: number;
}

export const NodeSequence = memo(function NodeSequence(props: NodeSequenceProps) {
  const { nodes, layout, totalCount = nodes.length } = props;
  const { t } = useTranslation();
  const items = getNodeSequence(nodes);
  const label = t('route.nodeSequence', { numbers: items.map(item => item.number).join(', ') });

  if (items.length === 0) {
    return null;
  }
  if (layout === 'truncated') {
    return <TruncatedSequence items={items} label={label} totalCount={totalCount} />;
  }
  const sequence = (
    <View accessible role="img" aria-label={label} style={[styles.row, styles[layout]]}>
      {items.map(({ number }, index) => (
        <View key={index} style={styles.row}>
          <NodeBadge number={number} size={BADGE_SIZE} />
          {items[index + 1] && <Leg distanceM={items[index + 1]!.legDistanceM} />}
        </View>
      ))}
    </View>
  );
  return layout === 'wrap' ? (
    sequence
  ) : (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {sequence}
    </ScrollView>
  );
});

interface TruncatedSequenceProps {
  items: NodeSequenceItem[];
  label: string;
  totalCount: number;
}

function TruncatedSequence({ items, label, totalCount }: TruncatedSequenceProps) {
  const [width, setWidth] = useState(0);
  const slotCount = Math.floor((width + SHORT_LEG_WIDTH) / (BADGE_SIZE + SHORT_LEG_WIDTH));
  const { visibleItems, hiddenCount } = truncateSequence(items, slotCount, totalCount);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={styles.row}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {visibleItems.map(({ number }, index) => (
        <View key={index} style={styles.row}>
          <NodeBadge number={number} size={BADGE_SIZE} />
          {index < totalCount - 1 && <Leg distanceM={null} />}
        </View>
      ))}
      {width > 0 && hiddenCount > 0 && (
        <Text variant="labelStrong" color="textSecondary" allowFontScaling={false}>
          {` +${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

function Leg({ distanceM }: { distanceM: number | null }) {
  const { colors } = useTheme();
  const { formatDistance } = useFormatters();
  const minWidth = distanceM === null ? SHORT_LEG_WIDTH : LABELED_LEG_WIDTH;

  return (
    <View style={[styles.leg, { borderColor: colors.divider, minWidth }]}>
      {distanceM !== null && (
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          {formatDistance(distanceM)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', minHeight: BADGE_SIZE },
  scroll: { paddingVertical: SPACING.sm },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.md },
  // The bottom border is the connecting line, level with the centres of the badges.
  leg: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderBottomWidth: 2,
    height: BADGE_SIZE / 2 + 1,
    justifyContent: 'flex-end',
  },
});
