import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { WAYPOINT_ROLES, type WaypointRole } from '@spokeway/core/planner/plan';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { BUTTON_COLORS } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const ROLE_ICONS: Record<WaypointRole, IconName> = {
  start: 'ray-start-arrow',
  stop: 'map-marker-plus-outline',
  destination: 'flag-checkered',
};

interface WaypointRoleButtonsProps {
  /** The role whose button is filled. */
  suggestedRole: WaypointRole;
  onSelect(role: WaypointRole): void;
}

/** "Use as start", "Use as stopover" and "Use as destination" in one row. */
export function WaypointRoleButtons({ suggestedRole, onSelect }: WaypointRoleButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {WAYPOINT_ROLES.map(role => {
        const { background, foreground } =
          BUTTON_COLORS[role === suggestedRole ? 'filled' : 'tonal'];
        return (
          <Touchable
            key={role}
            aria-label={t(`planner.useAs.${role}`)}
            onPress={() => onSelect(role)}
            style={[styles.button, background && { backgroundColor: colors[background] }]}
          >
            <Icon name={ROLE_ICONS[role]} size={20} color={foreground} />
            <Text
              variant="labelStrong"
              color={foreground}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t(`planner.role.${role}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: {
    alignItems: 'center',
    borderRadius: RADII.lg,
    flexGrow: 1,
    gap: 2,
    minWidth: '22%',
    padding: SPACING.sm,
  },
});
