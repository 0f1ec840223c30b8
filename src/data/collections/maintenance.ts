import { issueFollowSchema, knownIssueSchema } from '../../domain/knownIssue';
import {
  maintenanceRequestSchema,
  requestEventSchema,
  requestNoteSchema,
} from '../../domain/maintenance';
import { requestBacklogSchema, requestSummarySchema } from '../../domain/requestInsights';
import { defineCollection } from '../collection';

export const maintenanceRequests = defineCollection(
  'maintenanceRequests',
  maintenanceRequestSchema,
);
export const requestEvents = defineCollection('requestEvents', requestEventSchema);
export const requestNotes = defineCollection('requestNotes', requestNoteSchema);
export const knownIssues = defineCollection('knownIssues', knownIssueSchema);
export const issueFollows = defineCollection('issueFollows', issueFollowSchema);
export const requestSummaries = defineCollection('requestSummaries', requestSummarySchema);
export const requestBacklogs = defineCollection('requestBacklogs', requestBacklogSchema);
