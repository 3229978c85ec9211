import { RADII, RIDING_TOUCH_SIZE, SPACING } from '@spokeway/core/design/dimensions';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../theme/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MessageRow } from './MessageRow';

export const NOTICE_TONES = {
  info: { background: 'accentContainer', foreground: 'accent', icon: 'information-outline' },
  success: { background: 'accentContainer', foreground: 'accent', icon: 'check-circle-outline' },
  warning: { background: 'warningContainer', foreground: 'warning', icon: 'alert-outline' },
  error: { background: 'errorContainer', foreground: 'error', icon: 'alert-circle-outline' },
} as const;

export type NoticeTone = keyof typeof NOTICE_TONES;

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
  onClose?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A message inside the layout that stays while its cause lasts. */
export function Notice({ message, tone = 'warning', icon, action, onClose, style }: NoticeProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground, icon: toneIcon } = NOTICE_TONES[tone];

  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[background] }, style]}
    >
      <Icon name={icon ?? toneIcon} size={20} color={foreground} />
      <MessageRow message={message} color={foreground}>
        {action && <Button variant="text" style={styles.action} {...action} />}
      </MessageRow>
      {onClose && (
        <IconButton
          icon="close"
          color={foreground}
          label={t('common.close')}
          onPress={onClose}
          style={styles.close}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADII.md,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  // The touch target extends into the padding.
  action: { marginVertical: -SPACING.md, paddingHorizontal: 0 },
  close: { height: RIDING_TOUCH_SIZE, marginRight: -SPACING.md, width: RIDING_TOUCH_SIZE },
});
