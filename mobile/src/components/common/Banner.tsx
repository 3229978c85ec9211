import { RADII, SPACING } from '@spokeway/core/design/dimensions';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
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
  const { foreground, icon } = NOTICE_TONES[tone];

  return (
    <View style={[styles.container, { paddingTop: insets.top + SPACING.xs }]}>
      <View
        accessible
        role="alert"
        style={[styles.banner, floatingStyle, { borderColor: colors[foreground] }]}
      >
        <Icon name={icon} color={foreground} />
        <MessageRow message={message}>
          {!!actionLabel && (
            <Text variant="labelStrong" color="accent">
              {actionLabel}
            </Text>
          )}
        </MessageRow>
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
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});
