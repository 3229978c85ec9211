import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsLargeText } from '../../theme/largeText';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { RouteIllustration } from './RouteIllustration';
import { Text } from './Text';

const MAX_ILLUSTRATION_SIZE = 148;
/** In a lower window, the illustration shrinks so that the buttons stay in view. */
const MIN_SPACIOUS_HEIGHT = 640;

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  /** Replaces the route illustration. */
  icon?: IconName;
}

/** Fills its parent. `children` are the buttons that say what to do next. */
export function EmptyState({ title, message, icon, children }: EmptyStateProps) {
  const styles = useThemedStyles(createStyles);
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const isCompact = isLargeText || height < MIN_SPACIOUS_HEIGHT;
  const size = Math.min(height / (isCompact ? 9 : 6), MAX_ILLUSTRATION_SIZE);
  const textStyle = [styles.text, !isLargeText && styles.narrowText];

  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <View style={[styles.circle, { height: size, width: size }]}>
        {icon ? (
          <Icon name={icon} size={size * 0.42} color="accent" />
        ) : (
          <RouteIllustration size={size * 0.66} />
        )}
      </View>
      <Text variant="heading" role="heading" style={textStyle}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" style={textStyle}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      gap: SPACING.sm,
      justifyContent: 'center',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.xl,
    },
    compactContainer: {
      gap: SPACING.xs,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.sm,
    },
    circle: {
      alignItems: 'center',
      backgroundColor: colors.accentContainer,
      borderRadius: RADII.pill,
      justifyContent: 'center',
      marginBottom: SPACING.md,
    },
    text: { textAlign: 'center' },
    narrowText: { maxWidth: 300 },
    actions: { gap: 10, marginTop: SPACING.lg, maxWidth: '100%', minWidth: 238 },
  });
