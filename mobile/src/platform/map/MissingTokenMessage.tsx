import type { MapViewProps } from '@spokeway/core/map/mapViewProps';
import { MAP_COLORS } from '@spokeway/core/design/mapColors';
import { FONT_SIZES, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

export function MissingTokenMessage({ colorScheme, insets }: MapViewProps) {
  const { t } = useTranslation();
  const { land: backgroundColor, label: color } = MAP_COLORS[colorScheme];

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <View style={[styles.content, insets]}>
        <Text role="heading" style={[styles.title, { color }]}>
          {t('map.missingTokenTitle')}
        </Text>
        <Text style={[styles.message, { color }]}>{t('map.missingTokenMessage')}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, justifyContent: 'center', padding: SPACING.xl, position: 'absolute' },
  title: { fontSize: FONT_SIZES.body, fontWeight: '600', textAlign: 'center' },
  message: { fontSize: FONT_SIZES.label, textAlign: 'center' },
});
