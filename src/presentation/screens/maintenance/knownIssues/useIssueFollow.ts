import { OPEN_REQUESTS } from '../../../../domain/maintenance';
import { useMember } from '../../../hooks/useAccount';
import { useLiveList } from '../../../hooks/useLiveList';
import { useRequest } from '../../../hooks/useRequest';
import { useToast } from '../../../hooks/useToast';
import { useMemberServices } from '../../../providers/contexts';

/** A reporter already gets every update, so they have no need to follow. */
export type IssueRelation = 'reporter' | 'follower' | 'none';

export function useIssueRelation(): (knownIssueId: string) => IssueRelation {
  const { maintenance } = useMemberServices();
  const { userId } = useMember();
  const follows = useLiveList(maintenance.watchOwnFollows()).rows;
  const openRequests = useLiveList(maintenance.watchRequests(OPEN_REQUESTS)).rows;
  return knownIssueId => {
    if (openRequests.some(({ id, residentId }) => id === knownIssueId && residentId === userId)) {
      return 'reporter';
    }
    return follows.some(follow => follow.knownIssueId === knownIssueId) ? 'follower' : 'none';
  };
}

interface IssueFollowControl {
  relation: IssueRelation;
  isSaving: boolean;
  /** Each resolves to whether it succeeded. */
  followIssue(): Promise<boolean>;
  unfollowIssue(): Promise<boolean>;
}

export function useIssueFollow(knownIssueId: string): IssueFollowControl {
  const { maintenance } = useMemberServices();
  const { runRequest, isRunning } = useRequest();
  const showToast = useToast();
  return {
    relation: useIssueRelation()(knownIssueId),
    isSaving: isRunning,
    followIssue: () =>
      runRequest(async () => {
        await maintenance.followIssue(knownIssueId);
        showToast("Thanks. We'll keep you posted.");
      }),
    unfollowIssue: () => runRequest(() => maintenance.unfollowIssue(knownIssueId)),
  };
}
