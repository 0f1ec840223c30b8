import { useNavigation } from '@react-navigation/native';
import type { KnownIssue } from '../../../../domain/knownIssue';
import { isOpenStatus, type RequestStatus } from '../../../../domain/requestStatus';
import { joinDetails } from '../../../../domain/text';
import { formatDateTime } from '../../../../domain/time';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { DocumentFallback } from '../../../components/states/DocumentFallback';
import { Text } from '../../../components/Text';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useViewedTarget } from '../../../hooks/useViewedTarget';
import { useRouteParams } from '../../../navigation/types';
import { useMemberServices } from '../../../providers/contexts';
import { RequestBadges } from '../RequestBadges';
import { getStatusBadge } from '../requestDisplay';
import { StatusProgress } from '../StatusProgress';
import { TitleBlock } from '../TitleBlock';
import { useAreaName } from '../useAreas';
import { formatFollowerCount } from './formatFollowerCount';
import { useIssueFollow, useIssueRelation } from './useIssueFollow';

const TITLE = 'Known issue';

const STATUS_MESSAGES: Record<RequestStatus, string> = {
  submitted: 'This has been reported to the office.',
  acknowledged: 'The office has seen this and is arranging the repair.',
  in_progress: 'The repair is under way.',
  resolved: 'The office has marked this as fixed.',
  closed: 'This has been fixed and closed.',
  cancelled: 'This report was withdrawn. If you still see the problem, please tell the office.',
};

function IssueAction({ issue }: { issue: KnownIssue }) {
  const { navigate } = useNavigation();
  const { relation, isSaving, followIssue, unfollowIssue } = useIssueFollow(issue.id);
  if (!isOpenStatus(issue.status)) {
    const openForm = () => navigate('RequestForm', { areaId: issue.areaId });
    return <Button label="Still broken? Send a request" variant="tonal" onPress={openForm} />;
  }
  if (relation === 'reporter') {
    const openRequest = () => navigate('RequestDetail', { requestId: issue.id });
    return <Button label="Open your request" onPress={openRequest} />;
  }
  return relation === 'follower' ? (
    <Button label="Stop following" variant="outline" isLoading={isSaving} onPress={unfollowIssue} />
  ) : (
    <Button label="Me too" icon="front-hand" isLoading={isSaving} onPress={followIssue} />
  );
}

function KnownIssueDetail({ issue }: { issue: KnownIssue }) {
  const timeContext = useTimeContext();
  const areaName = useAreaName()(issue.areaId);
  const isFollowing = useIssueRelation()(issue.id) === 'follower';
  return (
    <Screen header={<Header title={TITLE} />} footer={<IssueAction issue={issue} />}>
      <ScrollContent>
        <Card>
          <TitleBlock
            icon="groups"
            title={issue.title}
            detail={joinDetails(areaName, 'Shared by the office')}
          />
          <RequestBadges badges={[getStatusBadge(issue.status)]} />
          <StatusProgress status={issue.status} />
          <Text isSecondary>{STATUS_MESSAGES[issue.status]}</Text>
        </Card>
        <Section>
          <ListRow
            icon="update"
            title="Last update"
            subtitle={formatDateTime(issue.updatedAt, timeContext)}
          />
          <ListRow
            icon="front-hand"
            title={formatFollowerCount(issue.followerCount)}
            subtitle="Each “Me too” shows the office how many people this affects."
          />
        </Section>
        {isFollowing && isOpenStatus(issue.status) && (
          <Notice
            tone="success"
            icon="notifications-active"
            message="You're following this. We'll tell you when its status changes."
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

export function KnownIssueDetailScreen() {
  const { knownIssueId } = useRouteParams<'KnownIssueDetail'>();
  const document = useLiveDocument(useMemberServices().maintenance.watchKnownIssue(knownIssueId));
  useViewedTarget(knownIssueId);
  return document.row ? (
    <KnownIssueDetail issue={document.row} />
  ) : (
    <DocumentFallback
      title={TITLE}
      document={document}
      unavailableMessage="The office has stopped sharing this issue."
    />
  );
}
