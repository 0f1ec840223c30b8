import type { ServerContext } from '../../functions/src/core/context';
import { DEMO_COMPLEX_ID } from '../environment';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { getHoursAgo } from './demoContext';
import { writeMember, type MemberFields } from './writeMember';

type DemoPerson = Omit<MemberFields, 'complexId' | 'userId' | 'email'>;

const PHONE = '+12025550143';

/** Made-up people, by user id. */
const PEOPLE: Record<string, DemoPerson> = {
  elena: { displayName: 'Elena Brooks', towerId: 'tower-a', unit: 'Office', role: 'manager' },
  marcus: { displayName: 'Marcus Hale', towerId: 'tower-a', unit: 'Office', role: 'manager' },
  maria: { displayName: 'María García', towerId: 'tower-a', unit: '902', phone: PHONE },
  daniel: {
    displayName: 'Daniel Okafor',
    towerId: 'tower-b',
    unit: '1411',
    phone: '+12025550178',
    showPhone: true,
  },
  priya: { displayName: 'Priya Nair', towerId: 'tower-c', unit: '604' },
  li: { displayName: 'Li Wei', towerId: 'tower-a', unit: '307' },
  renee: { displayName: 'Renée Dubois', towerId: 'tower-a', unit: '307' },
  sam: { displayName: 'Sam Ortiz', towerId: 'tower-d', unit: '210' },
  noor: { displayName: 'Noor Haddad', towerId: 'tower-b', unit: '805' },
  maximiliana: {
    displayName: 'Maximiliana Featherstonehaugh-Villanueva',
    towerId: 'tower-d',
    unit: 'PH-1204-AB',
  },
  sofia: {
    displayName: 'Sofia Alvarez',
    towerId: 'tower-b',
    unit: '1204',
    status: 'pending',
    submittedAt: getHoursAgo(0.35),
  },
  tom: {
    displayName: 'Tom Becker',
    towerId: 'tower-a',
    unit: '307',
    status: 'pending',
    submittedAt: getHoursAgo(2),
  },
  amira: {
    displayName: 'Amira Khalil',
    towerId: 'tower-d',
    unit: '88',
    status: 'pending',
    submittedAt: getHoursAgo(26),
  },
  victor: {
    displayName: 'Victor Lang',
    towerId: 'tower-c',
    unit: '9999',
    status: 'rejected',
    rejectReason: 'Tower C has no unit 9999. Please check the number on your lease.',
  },
};

export async function seedPeople(context: ServerContext): Promise<void> {
  await context.auth.createUser({ email: TEST_LOGINS.newcomer.email, password: TEST_PASSWORD });
  await Promise.all(
    Object.entries(PEOPLE).map(async ([userId, person]) => {
      const email = `${userId}@example.com`;
      const account = { uid: userId, email, emailVerified: true, password: TEST_PASSWORD };
      await context.auth.createUser(account);
      await writeMember(context, { ...person, complexId: DEMO_COMPLEX_ID, userId, email });
    }),
  );
}
