import { array, object, string, type InferType } from 'yup';
import type { Area } from './property';
import {
  isReopening,
  REQUEST_STATUSES,
  type RequestStatus,
  type StatusTransition,
} from './requestStatus';
import {
  defineDocument,
  defineImageList,
  defineOptionalText,
  defineRequiredText,
  field,
} from './schema';

export const REQUEST_LIMITS = {
  maxTitleLength: 80,
  minDescriptionLength: 10,
  maxDescriptionLength: 2000,
  maxPhotoCount: 4,
  maxCommentLength: 1000,
  /** The most requests that one status change moves, in one transaction. */
  maxBatchSize: 100,
};

export const PRIORITIES = ['low', 'normal', 'high'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: 'Low',
  normal: 'Normal',
  high: 'High',
};

/** A resolution that a manager withdrew. Its times are stored as numbers. */
const reopeningSchema = object({ resolvedAt: field.time, reopenedAt: field.time });

/** Outlives its resident's account, so it holds no name, e-mail or phone. */
export const maintenanceRequestSchema = defineDocument({
  residentId: field.text,
  residentTowerId: field.text,
  unit: field.text,
  areaId: field.text,
  /** The area's tower, or the resident's for a shared area. */
  towerId: field.text,
  title: field.text,
  description: field.text,
  priority: field.oneOf(PRIORITIES),
  photoUrls: field.textList,
  status: field.oneOf(REQUEST_STATUSES),
  createdAt: field.time,
  updatedAt: field.time,
  // Only the server writes the remaining fields. Each is absent until it does.
  assigneeId: field.optionalText,
  assignerId: field.optionalText,
  /** The resident has disputed the current resolution. */
  isStillBroken: field.flag,
  acknowledgedAt: field.optionalTime,
  /** The latest resolution. Reopening moves it to `reopenings`. */
  resolvedAt: field.optionalTime,
  reopenings: array(reopeningSchema).optional(),
  cancelledAt: field.optionalTime,
});
export type MaintenanceRequest = InferType<typeof maintenanceRequestSchema>;

const optionalStatus = field.oneOf(REQUEST_STATUSES).nullable().default(null);

export const requestEventSchema = defineDocument({
  requestId: field.text,
  actorId: field.text,
  kind: field.oneOf(['status', 'comment'] as const),
  fromStatus: optionalStatus,
  toStatus: optionalStatus,
  text: field.optionalText,
  isStillBroken: field.flag,
  createdAt: field.time,
});
export type RequestEvent = InferType<typeof requestEventSchema>;

export const requestNoteSchema = defineDocument({
  requestId: field.text,
  authorId: field.text,
  text: field.text,
  createdAt: field.time,
});
export type RequestNote = InferType<typeof requestNoteSchema>;

export const requestTitleSchema = defineRequiredText(
  'Enter a title.',
  REQUEST_LIMITS.maxTitleLength,
);

/** A draft can name an area that has since been deactivated, so the schema takes the active ones. */
export function defineRequestInput(activeAreas: Area[]) {
  const areaIds = activeAreas.map(area => area.id);
  return object({
    areaId: string().defined().oneOf(areaIds, 'Choose an area.'),
    title: requestTitleSchema,
    description: defineRequiredText(
      'Describe the problem.',
      REQUEST_LIMITS.maxDescriptionLength,
      REQUEST_LIMITS.minDescriptionLength,
    ),
    priority: field.oneOf(PRIORITIES),
    photoUris: defineImageList(REQUEST_LIMITS.maxPhotoCount),
  });
}
export type RequestInput = InferType<ReturnType<typeof defineRequestInput>>;

export const commentInputSchema = object({
  text: defineRequiredText('Write a few words first.', REQUEST_LIMITS.maxCommentLength),
});

export function defineStatusCommentInput(transition: StatusTransition) {
  const { maxCommentLength } = REQUEST_LIMITS;
  return object({
    text: isReopening(transition)
      ? defineRequiredText('Say why it is being reopened.', maxCommentLength)
      : defineOptionalText(maxCommentLength),
  });
}

export interface StatusChange extends StatusTransition {
  /** The same when a failed attempt is retried. */
  changeId: string;
  requestIds: string[];
  text: string;
}

export interface StatusChangeResult {
  /** The requests that were left as they are, because they were no longer in `fromStatus`. */
  conflictIds: string[];
}

/** Null unless the event is a status change. */
export function getEventTransition(event: RequestEvent): StatusTransition | null {
  const { fromStatus, toStatus } = event;
  return fromStatus && toStatus ? { fromStatus, toStatus } : null;
}

/** `done` is resolved or closed. `stillBroken` is resolved, and disputed by the resident. */
export type StatusFilter = RequestStatus | 'open' | 'done' | 'stillBroken';

/** Null matches every value. */
export interface RequestFilter {
  status: StatusFilter | null;
  towerId: string | null;
  areaId: string | null;
}

export const OPEN_REQUESTS: RequestFilter = { status: 'open', towerId: null, areaId: null };
