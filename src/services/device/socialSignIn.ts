import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {AppleAuthenticationScope, signInAsync} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {Platform} from 'react-native';

import type {SocialCredential, SocialSignIn} from '../deviceServices';
import {ServiceError} from '../serviceError';
import {getNativeErrorCode} from './nativeErrors';

const APPLE_CANCELLATION_CODE = 'ERR_REQUEST_CANCELED';
// CommonStatusCodes.NETWORK_ERROR in Google Play services.
const GOOGLE_NETWORK_ERROR_CODE = '7';

const requireIdToken = (idToken: string | null) => {
  if (!idToken) {
    throw new Error('The sign-in response has no ID token');
  }
  return idToken;
};

const requestGoogleCredential = async (): Promise<SocialCredential | null> => {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // A retained Google session would sign the phone's next user in to this
  // account without the account chooser. The ID token stays valid.
  await GoogleSignin.signOut();
  return {provider: 'google', idToken: requireIdToken(response.data.idToken)};
};

const requestAppleCredential = async (): Promise<SocialCredential> => {
  // Apple signs the hash into the token; Firebase checks it against `rawNonce`.
  const rawNonce = randomUUID();
  const {identityToken} = await signInAsync({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
  });
  return {provider: 'apple', idToken: requireIdToken(identityToken), rawNonce};
};

/**
 * Android returns a Google ID token only with `googleWebClientId`. iOS reads
 * its own client id from GoogleService-Info.plist.
 */
export const createSocialSignIn = (
  googleWebClientId?: string,
): SocialSignIn => {
  GoogleSignin.configure({webClientId: googleWebClientId});

  return {
    providers: Platform.OS === 'ios' ? ['google', 'apple'] : ['google'],
    requestCredential: async provider => {
      try {
        return provider === 'google'
          ? await requestGoogleCredential()
          : await requestAppleCredential();
      } catch (cause) {
        const nativeCode = getNativeErrorCode(cause);
        if (nativeCode === APPLE_CANCELLATION_CODE) {
          return null;
        }
        const message = `Sign-in with ${provider} failed with code "${nativeCode}"`;
        if (nativeCode === GOOGLE_NETWORK_ERROR_CODE) {
          throw new ServiceError('unavailable', message, {cause});
        }
        throw new ServiceError('unauthenticated', message, {
          reason: 'signInFailed',
          cause,
        });
      }
    },
  };
};
