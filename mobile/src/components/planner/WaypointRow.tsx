import { MIN_TOUCH_SIZE, RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { WaypointItem } from '@spokeway/core/planner/useWaypointItems';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLineLimit } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { NodeBadge } from '../common/NodeBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const DRAG_HANDLE_WIDTH = MIN_TOUCH_SIZE;
const MARKER_SIZE = 28;

interface WaypointRowProps {
  item: WaypointItem;
  isDragged: boolean;
  onDragStart(): void;
  onPress(): void;
  onRemove(): void;
}

export function WaypointRow({ item, isDragged, onDragStart, onPress, onRemove }: WaypointRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const lineLimit = useLineLimit(1);
  const { name, detail, nodeNumber, markerText, isRefused } = item;

  return (
    <View testID="waypoint" style={[styles.row, isDragged && styles.draggedRow]}>
      {/* Screen readers reorder through the menu that `onPress` opens. */}
      <Pressable
        testID="drag-handle"
        aria-hidden
        tabIndex={-1}
        onPressIn={onDragStart}
        style={styles.handle}
      >
        <Icon name="drag-vertical" color="controlOutline" />
      </Pressable>
      <Touchable aria-label={`${name}, ${detail}`} onPress={onPress} style={styles.summary}>
        {nodeNumber === null ? (
          <View style={styles.marker}>
            <Text variant="labelStrong" color="onAccent" allowFontScaling={false}>
              {markerText}
            </Text>
          </View>
        ) : (
          <NodeBadge number={nodeNumber} size={MARKER_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" color={isRefused ? 'error' : 'text'} numberOfLines={lineLimit}>
            {name}
          </Text>
          <Text variant="label" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        {isRefused && <Icon name="alert-circle-outline" color="error" />}
      </Touchable>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('planner.waypoint.removeNamed', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const createStyles = ({ colors, floatingStyle }: Theme) =>
  StyleSheet.create({
    row: { alignItems: 'center', flexDirection: 'row', paddingRight: SPACING.xs },
    draggedRow: { ...floatingStyle, borderRadius: RADII.md },
    handle: {
      alignItems: 'center',
      alignSelf: 'stretch',
      justifyContent: 'center',
      width: DRAG_HANDLE_WIDTH,
    },
    summary: {
      alignItems: 'center',
      flex: 1,
      flexDirection: 'row',
      gap: SPACING.md,
      paddingVertical: 5,
    },
    marker: {
      alignItems: 'center',
      backgroundColor: colors.accent,
      borderRadius: RADII.sm,
      height: MARKER_SIZE,
      justifyContent: 'center',
      width: MARKER_SIZE,
    },
    texts: { flex: 1 },
  });
