import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet } from 'react-native';

import type { SocialLoginButtonProps } from './platform';

/** Each provider's SDK draws its own button, with the logo, type and text that its rules require. */
export function NativeSocialLoginButton({
  provider,
  colorScheme,
  onPress,
}: SocialLoginButtonProps) {
  if (provider === 'google') {
    return (
      <GoogleSigninButton
        color={colorScheme}
        size={GoogleSigninButton.Size.Wide}
        onPress={onPress}
        style={styles.button}
      />
    );
  }
  return (
    <AppleButton
      buttonStyle={colorScheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.SIGN_IN}
      onPress={onPress}
      style={styles.button}
    />
  );
}

// Both providers require their button to be at least as prominent as the other one.
const styles = StyleSheet.create({ button: { height: 48, width: '100%' } });
