import { useNavigation } from '@react-navigation/native';
import { useSessionExpiryBanner } from '@spokeway/core/account/accountHooks';
import { selectSignInReason } from '@spokeway/core/account/accountSlice';
import { useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect } from 'react';
import { Notifier } from 'react-native-notifier';

import { useBanner } from '../hooks/useBanner';

/** Opens the sign-in prompt when an action requires it. */
export function SignInPromptOpener() {
  const navigation = useNavigation();
  const isPromptOpen = useAppSelector(selectSignInReason) !== null;

  useSessionExpiryBanner(useBanner());

  useEffect(() => {
    if (isPromptOpen) {
      Notifier.hideNotification();
      navigation.navigate('Auth', { screen: 'SignIn' });
    }
  }, [isPromptOpen, navigation]);

  return null;
}
