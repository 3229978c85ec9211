import { useNavigation } from '@react-navigation/native';
import {
  openSignInPrompt,
  selectIsSessionExpired,
  selectSignInReason,
} from '@spokeway/core/account/accountSlice';
import { useAppDispatch, useAppSelector } from '@spokeway/core/store/hooks';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Notifier } from 'react-native-notifier';

import { useBanner } from '../hooks/useBanner';

/**
 * Opens the sign-in prompt when an action requires it. A session that expires in the background
 * only shows a banner, so that it never covers a ride.
 */
export function SignInPromptOpener() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showBanner } = useBanner();
  const isPromptOpen = useAppSelector(selectSignInReason) !== null;
  const isSessionExpired = useAppSelector(selectIsSessionExpired);

  const showExpiryBanner = useEffectEvent(() =>
    showBanner(t('account.sessionExpired'), {
      tone: 'warning',
      action: { label: t('account.signIn'), onPress: () => dispatch(openSignInPrompt('default')) },
    }),
  );

  useEffect(() => {
    if (isSessionExpired) {
      showExpiryBanner();
    }
  }, [isSessionExpired]);

  useEffect(() => {
    if (isPromptOpen) {
      Notifier.hideNotification();
      navigation.navigate('Auth', { screen: 'SignIn' });
    }
  }, [isPromptOpen, navigation]);

  return null;
}
