import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { KnownIssue } from '../../../../domain/knownIssue';
import { STATUS_LABELS } from '../../../../domain/requestStatus';
import { joinDetails } from '../../../../domain/text';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Section, SectionTitle } from '../../../components/Section';
import { Column } from '../../../components/Stack';
import { useMember } from '../../../hooks/useAccount';
import { useLiveList } from '../../../hooks/useLiveList';
import { useMemberServices } from '../../../providers/contexts';
import { STATUS_APPEARANCE } from '../requestDisplay';
import { useAreaName } from '../useAreas';
import { formatFollowerCount } from './formatFollowerCount';
import { useIssueRelation, type IssueRelation } from './useIssueFollow';

const COLLAPSED_ROW_COUNT = 3;

const RELATION_LABELS: Record<IssueRelation, string | null> = {
  reporter: 'Your request',
  follower: 'Following',
  none: null,
};

function KnownIssueRow({ issue, relation }: { issue: KnownIssue; relation: IssueRelation }) {
  const { navigate } = useNavigation();
  const { isManager } = useMember();
  const areaName = useAreaName()(issue.areaId);
  const audience = isManager ? formatFollowerCount(issue.followerCount) : RELATION_LABELS[relation];
  return (
    <ListRow
      icon="groups"
      tone={STATUS_APPEARANCE[issue.status].tone}
      title={issue.title}
      subtitle={joinDetails(STATUS_LABELS[issue.status], audience ?? areaName)}
      onPress={() =>
        isManager || relation === 'reporter'
          ? navigate('RequestDetail', { requestId: issue.id })
          : navigate('KnownIssueDetail', { knownIssueId: issue.id })
      }
    />
  );
}

/** The open known issues above a request list, whose heading is `nextTitle`. */
export function KnownIssueSection({ nextTitle }: { nextTitle?: string }) {
  const { rows, hasMore, loadMore } = useLiveList(
    useMemberServices().maintenance.watchOpenIssues(),
  );
  const getRelation = useIssueRelation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleIssues = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Column gap="lg">
      <Section title="Known issues">
        {visibleIssues.map(issue => (
          <KnownIssueRow key={issue.id} issue={issue} relation={getRelation(issue.id)} />
        ))}
        {(hasMore || visibleIssues.length < rows.length) && (
          <Button
            label="Show more"
            variant="text"
            onPress={isExpanded ? loadMore : () => setIsExpanded(true)}
          />
        )}
      </Section>
      {nextTitle && <SectionTitle>{nextTitle}</SectionTitle>}
    </Column>
  );
}
