import { auditEntrySchema } from '../../domain/audit';
import { rosterEntrySchema } from '../../domain/roster';
import { defineCollection } from '../collection';

export const auditLog = defineCollection('auditLog', auditEntrySchema);
export const roster = defineCollection('roster', rosterEntrySchema);
