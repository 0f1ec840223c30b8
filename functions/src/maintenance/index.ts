import { defineCallable, defineCreateTrigger, defineWriteTrigger } from '../core/wiring';
import { handleAssignRequest } from './assignRequest';
import { handleRequestEvent } from './handleRequestEvent';
import { handleRequestWrite } from './handleRequestWrite';
import { handleShareRequest, handleUnshareRequest, recountFollowers } from './knownIssues';
import { handleUpdateRequestStatus } from './updateRequestStatus';

export const updateRequestStatus = defineCallable(handleUpdateRequestStatus);
export const assignRequest = defineCallable(handleAssignRequest);
export const shareRequest = defineCallable(handleShareRequest);
export const unshareRequest = defineCallable(handleUnshareRequest);

export const onRequestWritten = defineWriteTrigger('maintenanceRequests', handleRequestWrite);
export const onRequestEventCreated = defineCreateTrigger('requestEvents', handleRequestEvent);
export const onIssueFollowWritten = defineWriteTrigger('issueFollows', recountFollowers);
