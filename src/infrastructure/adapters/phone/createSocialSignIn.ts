import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type {
  SocialCredential,
  SocialProvider,
  SocialSignIn,
} from '../../../domain/interfaces/Device';

export interface SocialSignInSettings {
  googleWebClientId?: string;
  googleIosClientId?: string;
}

export function createSocialSignIn(settings: SocialSignInSettings): SocialSignIn {
  const providers: SocialProvider[] = [];
  if (isGoogleConfigured(settings)) {
    providers.push('google');
  }
  if (appleAuth.isSupported) {
    providers.push('apple');
  }

  return {
    providers,
    async requestCredential(provider) {
      if (!providers.includes(provider)) {
        throw new Error(`Sign-in provider is unavailable: provider=${provider}`);
      }
      return provider === 'google' ? requestGoogleCredential(settings) : requestAppleCredential();
    },
  };
}

function isGoogleConfigured(settings: SocialSignInSettings): boolean {
  if (Platform.OS === 'ios' && !settings.googleIosClientId) {
    return false;
  }
  return Boolean(settings.googleWebClientId);
}

async function requestGoogleCredential(
  settings: SocialSignInSettings,
): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') {
    return null;
  }
  // Firebase owns the session. A retained Google session would skip the next account chooser.
  await GoogleSignin.signOut();

  const { idToken, user } = response.data;
  if (!idToken) {
    throw new Error(`Google returned no idToken: googleWebClientId=${settings.googleWebClientId}`);
  }
  return { idToken, displayName: user.name ?? undefined };
}

async function requestAppleCredential(): Promise<SocialCredential | null> {
  try {
    // The library generates the nonce, sends its hash to Apple, and returns the unhashed value.
    const { identityToken, nonce, authorizationCode, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken) {
      throw new Error('Apple returned no identityToken');
    }
    // Apple provides the name only on the first authorization.
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      idToken: identityToken,
      rawNonce: nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
    };
  } catch (error) {
    if (isAppleCancellation(error)) {
      return null;
    }
    throw error;
  }
}

function isAppleCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === appleAuth.Error.CANCELED;
}
