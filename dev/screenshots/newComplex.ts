import type { PreviewPhone } from '../automation/previewPhone';
import { connectToEmulators } from '../emulatorServer';
import { writeMember, type MemberFields } from '../seed/writeMember';
import { TEST_PASSWORD } from '../testLogins';

type Person = Omit<MemberFields, 'complexId' | 'email' | 'towerId'>;

/** A complex with one tower and no content, for empty states. */
export const NEW_COMPLEX_ID = 'new-complex';

/** Writes the complex too. Returns the member's e-mail. */
export async function seedNewComplexMember(person: Person): Promise<string> {
  const context = connectToEmulators();
  const complexId = NEW_COMPLEX_ID;
  const towerId = 'north-tower';
  const email = `${person.userId}@example.com`;
  await context.firestore.doc(`complexes/${complexId}`).set({
    complexId,
    name: 'Maple Court (demo)',
    timezone: 'America/New_York',
    currency: 'USD',
    countryCode: 'US',
  });
  await context.firestore.doc(`towers/${towerId}`).set({ complexId, name: 'North', sort: 0 });
  await context.auth.createUser({ uid: person.userId, email, password: TEST_PASSWORD });
  await writeMember(context, { ...person, complexId, email, towerId });
  await context.firestore.terminate();
  return email;
}

export async function signInToNewComplex(phone: PreviewPhone, person: Person): Promise<void> {
  await phone.fill('E-mail', await seedNewComplexMember(person));
  await phone.fill('Password', TEST_PASSWORD);
  await phone.press('Sign in');
}
