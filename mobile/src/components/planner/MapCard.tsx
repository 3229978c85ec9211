import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { FontScaleLimitContext, MAX_MAP_FONT_SCALE } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

export interface MapCardFrameProps {
  onClose(): void;
  /** Receives the height of the map that the card covers. */
  onHeightChange(height: number): void;
}

interface MapCardProps extends MapCardFrameProps, PropsWithChildren {
  title: string;
  subtitle?: string;
  leading: ReactNode;
}

/** A card that floats at the bottom of a map. */
export function MapCard(props: MapCardProps) {
  const { title, subtitle, leading, onClose, onHeightChange, children } = props;
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <Animated.View
      entering={FadeIn.duration(150)}
      role="region"
      aria-label={title}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height + SPACING.md)}
      style={styles.card}
    >
      <FontScaleLimitContext value={MAX_MAP_FONT_SCALE}>
        <View style={styles.header}>
          {leading}
          <View style={styles.texts} aria-live="polite">
            <Text variant="subheading" role="heading" numberOfLines={2}>
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="label" color="textSecondary" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </View>
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
            style={styles.close}
          />
        </View>
        {children && (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </FontScaleLimitContext>
    </Animated.View>
  );
}

const createStyles = ({ floatingStyle }: Theme) =>
  StyleSheet.create({
    card: {
      ...floatingStyle,
      borderRadius: RADII.xl,
      bottom: SPACING.md,
      gap: SPACING.sm,
      left: SPACING.md,
      maxHeight: '62%',
      padding: SPACING.md,
      position: 'absolute',
      right: SPACING.md,
    },
    header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
    texts: { flex: 1 },
    content: { gap: SPACING.sm },
    close: { marginHorizontal: -SPACING.xs },
  });
