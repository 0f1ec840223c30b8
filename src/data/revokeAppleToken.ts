import type { User } from 'firebase/auth';
import type { FirebaseClient } from './firebaseClient';
import { withTimeout } from './timeout';

/** Apple issues the authorization code to this client id: `PRODUCT_BUNDLE_IDENTIFIER` in Xcode. */
const IOS_BUNDLE_ID = 'com.towerhall.app';

/**
 * Resolves to false if the server refuses, and rejects if it is unreachable.
 * The SDK's `revokeAccessToken` accepts only an access token, and native Sign in with Apple returns
 * an authorization code, so this sends the request that Firebase's iOS SDK sends:
 * https://cloud.google.com/identity-platform/docs/reference/rest/v2/accounts/revokeToken
 */
export async function revokeAppleToken(
  { auth, authUrl }: FirebaseClient,
  user: User,
  authorizationCode: string,
): Promise<boolean> {
  const body = {
    providerId: 'apple.com',
    tokenType: 'CODE',
    token: authorizationCode,
    idToken: await withTimeout(user.getIdToken()),
  };
  const response = await withTimeout(
    fetch(`${authUrl}/v2/accounts:revokeToken?key=${auth.config.apiKey}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Ios-Bundle-Identifier': IOS_BUNDLE_ID },
      body: JSON.stringify(body),
    }),
  );
  return response.ok;
}
