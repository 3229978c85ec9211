import { Pressable } from 'react-native';

import type { SocialLoginButtonProps } from '../src/platform/platform';

const LABELS = { apple: 'Sign in with Apple', google: 'Sign in with Google' };

export function FakeSocialLoginButton({ provider, onPress }: SocialLoginButtonProps) {
  return <Pressable role="button" aria-label={LABELS[provider]} onPress={onPress} />;
}
