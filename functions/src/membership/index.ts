import { defineCallable, defineWriteTrigger } from '../core/wiring';
import { handleReviewMembership } from './reviewMembership';
import { handleSubmitMembership } from './submitMembership';
import { syncMember } from './syncMember';

export const submitMembership = defineCallable(handleSubmitMembership);
export const reviewMembership = defineCallable(handleReviewMembership);
export const onMembershipWritten = defineWriteTrigger('memberships', syncMember);
export const onUserWritten = defineWriteTrigger('users', syncMember);
