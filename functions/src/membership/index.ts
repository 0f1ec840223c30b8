import type { Membership } from '../../../src/domain/membership';
import { defineCallable, defineWriteTrigger } from '../core/wiring';
import { handleApproveApplicants } from './approveApplicants';
import { handleCheckApplicants } from './checkApplicants';
import { handleReviewMembership } from './reviewMembership';
import { handleSubmitMembership } from './submitMembership';
import { syncApplicantNotifications } from './syncApplicantNotifications';
import { syncMember } from './syncMember';
import { handleUpdateMembership } from './updateMembership';

export const submitMembership = defineCallable(handleSubmitMembership);
export const reviewMembership = defineCallable(handleReviewMembership);
export const checkApplicants = defineCallable(handleCheckApplicants);
export const approveApplicants = defineCallable(handleApproveApplicants);
export const updateMembership = defineCallable(handleUpdateMembership);
export const onUserWritten = defineWriteTrigger('users', syncMember);
export const onMembershipWritten = defineWriteTrigger<Membership>(
  'memberships',
  async (context, change) => {
    await syncMember(context, change);
    await syncApplicantNotifications(context, change);
  },
);
