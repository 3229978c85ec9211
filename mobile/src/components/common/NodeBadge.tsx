import { RADII } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Text } from './Text';

interface NodeBadgeProps {
  number: number;
  /** The diameter. */
  size?: number;
  /** A white ring, for use on a colored background. */
  hasRing?: boolean;
}

export function NodeBadge({ number, size = 28, hasRing }: NodeBadgeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fontSize = Math.round(size * (number < 100 ? 0.47 : 0.38));

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.node', { number })}
      style={[
        styles.badge,
        { backgroundColor: colors.nodeBadge, height: size, width: size },
        hasRing && { borderColor: colors.onNodeBadge, borderWidth: 2 },
      ]}
    >
      <Text
        allowFontScaling={false}
        color="onNodeBadge"
        style={[styles.number, { fontSize, lineHeight: fontSize + 4 }]}
      >
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', borderRadius: RADII.pill, justifyContent: 'center' },
  number: { fontWeight: '700' },
});
