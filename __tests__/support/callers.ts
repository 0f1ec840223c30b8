import { seedComplex, seedManager, seedResident } from './builders';

/** Callers that no member-only rule or callable admits. */
export const OUTSIDER_KINDS = ['pending', 'rejected', 'removed', 'other-complex'];
export const NON_MANAGER_KINDS = [...OUTSIDER_KINDS, 'resident'];

/** Outsiders hold the manager role, which shows that the role alone grants nothing. */
export async function seedCaller(complex, kind) {
  switch (kind) {
    case 'signed-out':
      return { complexId: complex.complexId, userId: null };
    case 'resident':
      return seedResident(complex);
    case 'manager':
      return seedManager(complex);
    case 'other-complex':
      return seedManager(await seedComplex());
    default:
      return seedManager(complex, { status: kind });
  }
}
