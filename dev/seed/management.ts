import type { ServerContext } from '../../functions/src/core/context';
import { buildRosterDocument } from '../../functions/src/roster/saveRosterEntries';
import type { AuditAction } from '../../src/domain/audit';
import { DEMO_COMPLEX_ID } from '../environment';
import { getHoursAgo, writeDemoDocument } from './demoContext';

// Among the applicants, Sofia matches, Amira is listed under another unit, and Tom is not listed.
const ROSTER = [
  { displayName: 'Amira Khalil', email: 'amira@example.com', towerId: 'tower-d', unit: '808' },
  { displayName: 'Daniel Okafor', email: 'daniel@example.com', towerId: 'tower-b', unit: '1411' },
  { displayName: 'Li Wei', email: 'li@example.com', towerId: 'tower-a', unit: '307' },
  { displayName: 'María García', email: 'maria@example.com', towerId: 'tower-a', unit: '902' },
  { displayName: 'Priya Nair', email: 'priya@example.com', towerId: 'tower-c', unit: '604' },
  { displayName: 'Renée Dubois', email: 'renee@example.com', towerId: 'tower-a', unit: '307' },
  { displayName: 'Sofia Alvarez', email: 'sofia@example.com', towerId: 'tower-b', unit: '1204' },
];

const DECISIONS: {
  action: AuditAction;
  actorId: string;
  subjectUserId: string;
  ageHours: number;
}[] = [
  { action: 'memberRejected', actorId: 'elena', subjectUserId: 'victor', ageHours: 3 },
  { action: 'memberMoved', actorId: 'marcus', subjectUserId: 'maximiliana', ageHours: 27 },
  { action: 'memberRemoved', actorId: 'elena', subjectUserId: 'tom', ageHours: 200 },
  { action: 'managerAdded', actorId: 'elena', subjectUserId: 'marcus', ageHours: 2800 },
  { action: 'memberApproved', actorId: 'marcus', subjectUserId: 'daniel', ageHours: 2700 },
  { action: 'memberApproved', actorId: 'elena', subjectUserId: 'deleted-account', ageHours: 2850 },
];

export async function seedManagement(context: ServerContext): Promise<void> {
  await Promise.all([
    ...ROSTER.map(entry => {
      const { id, data } = buildRosterDocument(DEMO_COMPLEX_ID, entry);
      return writeDemoDocument(context, `roster/${id}`, data);
    }),
    ...DECISIONS.map(({ ageHours, ...decision }, index) =>
      writeDemoDocument(context, `auditLog/decision-${index}`, {
        ...decision,
        targetType: null,
        targetId: null,
        createdAt: getHoursAgo(ageHours),
      }),
    ),
  ]);
}
