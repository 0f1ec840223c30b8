import {
  deleteUser,
  EmailAuthProvider,
  reauthenticateWithCredential,
  reload,
  type AuthCredential,
} from 'firebase/auth';
import { callFunction } from '../../data/callFunction';
import { revokeAppleToken } from '../../data/revokeAppleToken';
import { withTimeout } from '../../data/timeout';
import type {
  DeletionOptions,
  DeletionResult,
  Reauthentication,
  SignInMethod,
} from '../../domain/accountDeletion';
import { AppError, getErrorCode } from '../../domain/errors';
import type { SocialProvider } from '../../domain/interfaces/Device';
import type { Dependencies } from '../dependencies';
import { requireCurrentUser, toAuthCredential } from './auth.service';

/** The server deletes a document per notification, so an old account takes longer than a write. */
const DATA_DELETION_TIMEOUT_MS = 120_000;

const PROVIDER_IDS: Record<SignInMethod, string> = {
  apple: 'apple.com',
  google: 'google.com',
  password: 'password',
};

const WRONG_PASSWORD_MESSAGE = "That password isn't right. Try again.";

const REAUTHENTICATION_MESSAGES: Record<string, string> = {
  'auth/invalid-credential': WRONG_PASSWORD_MESSAGE,
  'auth/wrong-password': WRONG_PASSWORD_MESSAGE,
  'auth/user-mismatch': "That's a different account. Choose the one you use for Towerhall.",
};

export function createAccountDeletionService({ client, complexId, device }: Dependencies) {
  function hasSignInMethod(method: SignInMethod): boolean {
    const providers = client.auth.currentUser?.providerData ?? [];
    return providers.some(({ providerId }) => providerId === PROVIDER_IDS[method]);
  }

  async function reauthenticateUser(credential: AuthCredential): Promise<void> {
    const user = await requireCurrentUser(client.auth);
    // Signs out a user whom an earlier attempt deleted without receiving the response.
    await withTimeout(reload(user));
    try {
      await withTimeout(reauthenticateWithCredential(user, credential));
    } catch (error) {
      const code = getErrorCode(error) ?? '';
      const userMessage = REAUTHENTICATION_MESSAGES[code];
      throw userMessage
        ? new AppError('unauthenticated', `Reauthentication failed: code=${code}`, userMessage)
        : error;
    }
  }

  return {
    /** Prefers Apple, because only a new Apple sign-in yields the code that revokes its token. */
    getReauthenticationMethod(): SignInMethod {
      const providers = device.socialSignIn.providers.filter(hasSignInMethod);
      return providers.includes('apple') ? 'apple' : (providers[0] ?? 'password');
    },

    async reauthenticateWithPassword(password: string): Promise<Reauthentication> {
      const { email } = await requireCurrentUser(client.auth);
      await reauthenticateUser(EmailAuthProvider.credential(email ?? '', password));
      return {};
    },

    /** Returns null when the user cancels. */
    async reauthenticateWithProvider(provider: SocialProvider): Promise<Reauthentication | null> {
      const credential = await device.socialSignIn.requestCredential(provider);
      if (!credential) {
        return null;
      }
      await reauthenticateUser(toAuthCredential(provider, credential));
      return provider === 'apple' ? { appleAuthorizationCode: credential.authorizationCode } : {};
    },

    /** Every step is idempotent, and the Auth user goes last, so that they can always retry. */
    async deleteAccount(
      options: DeletionOptions,
      { appleAuthorizationCode }: Reauthentication,
    ): Promise<DeletionResult> {
      const user = await requireCurrentUser(client.auth);
      const hasAppleToken = hasSignInMethod('apple');
      const request = { ...options, complexId };
      await callFunction(client, 'deleteAccount', request, DATA_DELETION_TIMEOUT_MS);
      const isRevoked =
        appleAuthorizationCode !== undefined &&
        (await revokeAppleToken(client, user, appleAuthorizationCode));
      await withTimeout(deleteUser(user));
      return { hasUnrevokedAppleToken: hasAppleToken && !isRevoked };
    },
  };
}
