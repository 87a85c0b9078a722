import {GoogleSignin} from '@react-native-google-signin/google-signin';
import {signInAsync} from 'expo-apple-authentication';
import {Platform} from 'react-native';

import {createSocialSignIn} from '../../../src/services/device/socialSignIn';
import {isConnectionError} from '../../../src/services/serviceError';
import {createNativeError} from './support/nativeError';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {EMAIL: 1},
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
  randomUUID: () => 'raw-nonce',
}));
jest.mock('react-native', () => ({Platform: {}}));

const requestCredential = provider =>
  createSocialSignIn('web-client-id').requestCredential(provider);

beforeEach(() => {
  jest.resetAllMocks();
  GoogleSignin.signIn.mockResolvedValue({
    type: 'success',
    data: {idToken: 'google-token'},
  });
  signInAsync.mockResolvedValue({identityToken: 'apple-token'});
});

describe('providers', () => {
  it.each([
    ['android', ['google']],
    ['ios', ['google', 'apple']],
  ])('on %s, lists %j', (platform, expected) => {
    Platform.OS = platform;

    expect(createSocialSignIn().providers).toEqual(expected);
  });
});

describe('Google sign-in', () => {
  it('resolves with the ID token', async () => {
    expect(await requestCredential('google')).toEqual({
      provider: 'google',
      idToken: 'google-token',
    });
  });

  it('ends the Google session, so that the account chooser shows again', async () => {
    await requestCredential('google');

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('resolves with null when the user cancels', async () => {
    GoogleSignin.signIn.mockResolvedValue({type: 'cancelled', data: null});

    expect(await requestCredential('google')).toBeNull();
  });

  it('rejects a response without an ID token with signInFailed', async () => {
    GoogleSignin.signIn.mockResolvedValue({
      type: 'success',
      data: {idToken: null},
    });

    await expect(requestCredential('google')).rejects.toMatchObject({
      reason: 'signInFailed',
    });
  });

  it('maps NETWORK_ERROR to a connection error', async () => {
    GoogleSignin.signIn.mockRejectedValue(createNativeError('7'));

    expect(await requestCredential('google').catch(isConnectionError)).toBe(
      true,
    );
  });
});

describe('Apple sign-in', () => {
  it('sends Apple the hash of the nonce', async () => {
    await requestCredential('apple');

    expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256(raw-nonce)');
  });

  it('resolves with the ID token and the raw nonce', async () => {
    expect(await requestCredential('apple')).toEqual({
      provider: 'apple',
      idToken: 'apple-token',
      rawNonce: 'raw-nonce',
    });
  });

  it('resolves with null when the user cancels', async () => {
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_CANCELED'));

    expect(await requestCredential('apple')).toBeNull();
  });

  it('rejects any other failure with signInFailed', async () => {
    signInAsync.mockRejectedValue(createNativeError('ERR_REQUEST_FAILED'));

    await expect(requestCredential('apple')).rejects.toMatchObject({
      reason: 'signInFailed',
    });
  });
});
