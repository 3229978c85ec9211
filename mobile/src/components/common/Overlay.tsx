import { selectSignInReason } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import type { PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../../theme/theme';

interface OverlayProps extends PropsWithChildren {
  /** The accessible name. */
  label: string;
  isVisible: boolean;
  /** Called for a press on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** Positions `children` in the window. */
  style: StyleProp<ViewStyle>;
}

/** The modal layer beneath dialogs and sheets. */
export function Overlay({ label, isVisible, onClose, style, children }: OverlayProps) {
  const { colors } = useTheme();
  // A modal would cover the sign-in screen that one of its actions opened.
  const isShown = useAppSelector(selectSignInReason) === null && isVisible;

  // Without an exit animation, iOS can present the next modal or the share sheet at once.
  return (
    <Modal
      aria-label={label}
      animationType={isShown ? 'fade' : 'none'}
      navigationBarTranslucent
      statusBarTranslucent
      transparent
      visible={isShown}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.window, style]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
