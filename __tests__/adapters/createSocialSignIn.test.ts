import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { createSocialSignIn } from '../../src/infrastructure/adapters/phone/createSocialSignIn';

const mockGoogleSignIn = jest.fn();
const mockAppleRequest = jest.fn();

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: () => mockGoogleSignIn(),
    signOut: jest.fn(),
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    isSupported: true,
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0, FULL_NAME: 1 },
    performRequest: () => mockAppleRequest(),
  },
}));

const SETTINGS = { googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('providers', () => {
  it('offers both providers on a configured iPhone', () => {
    expect(createSocialSignIn(SETTINGS).providers).toEqual(['google', 'apple']);
  });

  it('omits Google on iOS without googleIosClientId', () => {
    expect(createSocialSignIn({ googleWebClientId: 'web-id' }).providers).not.toContain('google');
  });

  it('offers Google on Android with only googleWebClientId', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(createSocialSignIn({ googleWebClientId: 'web-id' }).providers).toContain('google');
  });

  it('omits Google when googleWebClientId is empty', () => {
    const { providers } = createSocialSignIn({ ...SETTINGS, googleWebClientId: '' });

    expect(providers).not.toContain('google');
  });

  it('omits Apple where it is unsupported', () => {
    jest.replaceProperty(appleAuth, 'isSupported', false);

    expect(createSocialSignIn(SETTINGS).providers).not.toContain('apple');
  });

  it('rejects a request to a provider that is not offered', async () => {
    const request = createSocialSignIn({}).requestCredential('google');

    await expect(request).rejects.toThrow('provider=google');
  });
});

describe('Google', () => {
  const requestCredential = () => createSocialSignIn(SETTINGS).requestCredential('google');
  const buildResponse = (idToken: string | null) => ({
    type: 'success',
    data: { idToken, user: { name: 'Maria Garcia' } },
  });

  it('returns the ID token and the name', async () => {
    mockGoogleSignIn.mockResolvedValue(buildResponse('token'));

    expect(await requestCredential()).toEqual({ idToken: 'token', displayName: 'Maria Garcia' });
  });

  it('ends the Google session after obtaining the token', async () => {
    mockGoogleSignIn.mockResolvedValue(buildResponse('token'));

    await requestCredential();

    expect(GoogleSignin.signOut).toHaveBeenCalled();
  });

  it('returns null when the user cancels', async () => {
    mockGoogleSignIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestCredential()).toBeNull();
  });

  it('rejects a response without an ID token', async () => {
    mockGoogleSignIn.mockResolvedValue(buildResponse(null));

    await expect(requestCredential()).rejects.toThrow('no idToken');
  });
});

describe('Apple', () => {
  const requestCredential = () => createSocialSignIn(SETTINGS).requestCredential('apple');
  const response = {
    identityToken: 'token',
    nonce: 'nonce',
    authorizationCode: 'code',
    fullName: { givenName: 'Maria', familyName: 'Garcia' },
  };

  it('returns the token, nonce, authorization code and name', async () => {
    mockAppleRequest.mockResolvedValue(response);

    expect(await requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'nonce',
      authorizationCode: 'code',
      displayName: 'Maria Garcia',
    });
  });

  it('omits the name on a repeat authorization', async () => {
    const fullName = { givenName: null, familyName: null };
    mockAppleRequest.mockResolvedValue({ ...response, fullName });

    expect(await requestCredential()).toHaveProperty('displayName', undefined);
  });

  it('returns null when the user cancels', async () => {
    mockAppleRequest.mockRejectedValue(Object.assign(new Error('Canceled'), { code: '1001' }));

    expect(await requestCredential()).toBeNull();
  });

  it('propagates any other error', async () => {
    mockAppleRequest.mockRejectedValue(Object.assign(new Error('Failed'), { code: '1004' }));

    await expect(requestCredential()).rejects.toThrow('Failed');
  });
});
