import { boolean, object, string, type InferType } from 'yup';
import type { SocialProvider } from './interfaces/Device';
import { MINUTE_MS } from './time';

/** The server refuses a deletion from a session whose last sign-in is older than this. */
export const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export type SignInMethod = SocialProvider | 'password';

export const deletionOptionsSchema = object({
  /** Posts and replies. Otherwise they stay, without a name. */
  shouldDeletePosts: boolean().default(false),
});
export type DeletionOptions = InferType<typeof deletionOptionsSchema>;

export const passwordConfirmationSchema = object({
  password: string().required('Enter your password.'),
});

/** The result of signing in again, which every deletion attempt requires. */
export interface Reauthentication {
  appleAuthorizationCode?: string;
}

export interface DeletionResult {
  /** The account used Sign in with Apple, and its token could not be revoked. */
  hasUnrevokedAppleToken: boolean;
}
