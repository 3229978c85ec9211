import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { SocialCredential } from '@spokeway/core/account/accountActions';
import type { SocialLogin } from '@spokeway/core/account/socialLogin';
import { getErrorCode } from '@spokeway/core/api/apiError';
import type { ClientConfig } from '@spokeway/core/api/generated';
import { Platform } from 'react-native';

export const nativeSocialLogin: SocialLogin = {
  listProviders({ apple, google }) {
    if (Platform.OS === 'android') {
      return google ? ['google'] : [];
    }
    // The App Store admits Google login only beside Apple's.
    if (!apple || !appleAuth.isSupported) {
      return [];
    }
    return google?.iosClientId ? ['apple', 'google'] : ['apple'];
  },

  requestCredential: (provider, config) =>
    provider === 'apple' ? requestAppleCredential() : requestGoogleCredential(config),
};

async function requestGoogleCredential({ google }: ClientConfig): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: google?.webClientId,
    iosClientId: google?.iosClientId ?? undefined,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { data } = await GoogleSignin.signIn();
  if (!data) {
    return null;
  }
  // Otherwise the next sign-in reuses this Google account without asking.
  await GoogleSignin.signOut();
  if (!data.idToken) {
    throw new Error('Google returned no idToken. Check GOOGLE_WEB_CLIENT_ID on the server.');
  }
  return { provider: 'google', idToken: data.idToken };
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  try {
    // The library generates the nonce, sends its SHA-256 to Apple and returns the original.
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Apple returned no identityToken');
    }
    return {
      provider: 'apple',
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if (getErrorCode(error) === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}
