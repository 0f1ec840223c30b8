import type { SocialSignIn } from '../../src/domain/interfaces/Device';

/** The Auth emulator accepts a JSON object of claims in place of a provider's ID token. */
export function createEmulatorSocialSignIn(accountName: string): SocialSignIn {
  return {
    providers: ['google', 'apple'],
    requestCredential: async provider => {
      const subject = `${provider}-${accountName}`.toLowerCase();
      const claims = { sub: subject, email: `${subject}@example.com`, email_verified: true };
      return { idToken: JSON.stringify(claims), authorizationCode: 'emulator-code' };
    },
  };
}
