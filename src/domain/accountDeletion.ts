import { boolean, object, string, type InferType } from 'yup';
import type { SocialProvider } from './interfaces/Device';

export type SignInMethod = SocialProvider | 'password';

export const deletionOptionsSchema = object({
  /** Posts and replies. Otherwise they stay, without a name. */
  shouldDeletePosts: boolean().default(false),
});
export type DeletionOptions = InferType<typeof deletionOptionsSchema>;

export const passwordConfirmationSchema = object({
  password: string().required('Enter your password.'),
});

/** The result of signing in again, which deleting the Auth user requires. */
export interface Reauthentication {
  appleAuthorizationCode?: string;
}

export interface DeletionResult {
  /** The account used Sign in with Apple, and its token could not be revoked. */
  hasUnrevokedAppleToken: boolean;
}
