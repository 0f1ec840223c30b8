import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  signOut,
  type Auth,
  type AuthCredential,
  type User,
} from 'firebase/auth';
import { withTimeout } from '../../data/timeout';
import type { Credentials } from '../../domain/account';
import { AppError, getErrorCode } from '../../domain/errors';
import type { SocialCredential, SocialProvider } from '../../domain/interfaces/Device';
import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../dependencies';

export function toAuthCredential(
  provider: SocialProvider,
  { idToken, rawNonce }: SocialCredential,
): AuthCredential {
  return provider === 'google'
    ? GoogleAuthProvider.credential(idToken)
    : new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

/** Waits for Auth to restore the stored user, which launch does not. */
export async function requireCurrentUser(auth: Auth): Promise<User> {
  await withTimeout(auth.authStateReady());
  if (!auth.currentUser) {
    throw new AppError('unauthenticated', 'A signed-in user is required: currentUser=null');
  }
  return auth.currentUser;
}

export function createAuthService({ client: { auth }, device }: Dependencies) {
  // Apple sends the name once, outside the ID token.
  let socialDisplayName: string | undefined;

  return {
    socialProviders: device.socialSignIn.providers,

    onUserChange(listener: (userId: string | null) => void): Unsubscribe {
      return onAuthStateChanged(auth, user => listener(user?.uid ?? null));
    },

    getEmail(): string | null {
      return auth.currentUser?.email ?? null;
    },

    getSuggestedName(): string {
      return auth.currentUser?.displayName ?? socialDisplayName ?? '';
    },

    async signInWithPassword({ email, password }: Credentials): Promise<void> {
      await withTimeout(signInWithEmailAndPassword(auth, email, password));
    },

    async signInWithProvider(provider: SocialProvider): Promise<void> {
      const credential = await device.socialSignIn.requestCredential(provider);
      if (credential) {
        socialDisplayName = credential.displayName;
        await withTimeout(signInWithCredential(auth, toAuthCredential(provider, credential)));
      }
    },

    async signUp({ email, password }: Credentials): Promise<void> {
      const { user } = await withTimeout(createUserWithEmailAndPassword(auth, email, password));
      // The account exists now, so sign-up has succeeded. Pending offers to send the link again.
      sendEmailVerification(user).catch(() => {});
    },

    async sendVerificationLink(): Promise<void> {
      await withTimeout(sendEmailVerification(await requireCurrentUser(auth)));
    },

    async fetchIsEmailVerified(): Promise<boolean> {
      const user = await requireCurrentUser(auth);
      await withTimeout(reload(user));
      return user.emailVerified;
    },

    /** Succeeds for an unknown address too, so that the form does not reveal who has an account. */
    async sendPasswordReset(email: string): Promise<void> {
      try {
        await withTimeout(sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (getErrorCode(error) !== 'auth/user-not-found') {
          throw error;
        }
      }
    },

    signOut(): Promise<void> {
      socialDisplayName = undefined;
      return signOut(auth);
    },
  };
}
