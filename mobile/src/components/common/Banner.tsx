import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../theme/largeText';
import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { NOTICE_TONES, type NoticeTone } from './Notice';
import { Text } from './Text';

interface BannerProps {
  message: string;
  tone: NoticeTone;
  actionLabel?: string;
}

/** The content of a react-native-notifier notification. Show it with `useBanner`. */
export function Banner({ message, tone, actionLabel }: BannerProps) {
  const { colors, floatingStyle } = useTheme();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const { foreground, icon } = NOTICE_TONES[tone];

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xs }]}>
      <View
        accessible
        role="alert"
        style={[styles.banner, floatingStyle, { borderColor: colors[foreground] }]}
      >
        <Icon name={icon} color={foreground} />
        <View style={[styles.texts, !isLargeText && styles.row]}>
          <Text variant="labelStrong" style={styles.message}>
            {message}
          </Text>
          {!!actionLabel && (
            <Text variant="labelStrong" color="accent">
              {actionLabel}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: SPACING.md },
  banner: {
    alignItems: 'center',
    borderRadius: RADII.lg,
    borderWidth: 1,
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
  },
  texts: { columnGap: SPACING.md, flex: 1, rowGap: SPACING.xs },
  row: { alignItems: 'center', flexDirection: 'row' },
  message: { flexGrow: 1, flexShrink: 1 },
});
