import { useNavigation } from '@react-navigation/native';
import { MIN_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Theme } from '../../theme/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { IconButton } from './IconButton';
import { Text } from './Text';

export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE + 2 * SPACING.sm;

/** A back button and `children` over a map or a picture. A `title` makes the bar opaque. */
export function FloatingTopBar({ title, children }: PropsWithChildren<{ title?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const paddingTop = useSafeAreaInsets().top + SPACING.sm;

  return (
    <View style={[styles.bar, { paddingTop }, title !== undefined && styles.opaque]}>
      <IconButton
        variant="floating"
        icon="arrow-left"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <Text
        variant="subheading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: SPACING.sm,
      left: 0,
      paddingBottom: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      pointerEvents: 'box-none',
      position: 'absolute',
      right: 0,
      top: 0,
    },
    opaque: {
      backgroundColor: colors.background,
      borderBottomColor: colors.divider,
      borderBottomWidth: 1,
      pointerEvents: 'auto',
    },
    title: { flex: 1, marginLeft: SPACING.xs },
  });
