import { object, type InferType } from 'yup';
import { requestTitleSchema } from './maintenance';
import { REQUEST_STATUSES } from './requestStatus';
import { defineDocument, field } from './schema';

/** What neighbors may read of a shared request. It has the request's id. */
export const knownIssueSchema = defineDocument({
  /** Written by a manager, never copied from the request. */
  title: field.text,
  areaId: field.text,
  status: field.oneOf(REQUEST_STATUSES),
  followerCount: field.integer,
  createdAt: field.time,
  updatedAt: field.time,
});
export type KnownIssue = InferType<typeof knownIssueSchema>;

export const issueFollowSchema = defineDocument({
  knownIssueId: field.text,
  userId: field.text,
  createdAt: field.time,
});
export type IssueFollow = InferType<typeof issueFollowSchema>;

export const knownIssueInputSchema = object({ title: requestTitleSchema });
