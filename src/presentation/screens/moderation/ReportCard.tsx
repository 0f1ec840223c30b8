import { memo } from 'react';
import isEqual from 'react-fast-compare';
import {
  AUTO_HIDE_REPORT_COUNT,
  REPORT_REASON_LABELS,
  type Evidence,
  type Report,
  type ReportGroup,
  type ReportTargetType,
} from '../../../domain/report';
import { formatCount, joinDetails } from '../../../domain/text';
import { formatAge } from '../../../domain/time';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ResidentLine } from '../../components/ResidentLine';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useResident } from '../../hooks/useResident';
import { useTimeContext } from '../../hooks/useTimeContext';
import { EvidenceView } from './EvidenceView';
import { OpenTargetButton } from './OpenTargetButton';
import { ReportDecisionButtons } from './ReportDecisionButtons';

const TARGET_BADGES: Record<ReportTargetType, Omit<BadgeProps, 'tone'>> = {
  post: { label: 'Post', icon: 'forum' },
  reply: { label: 'Reply', icon: 'reply' },
  listing: { label: 'Listing', icon: 'storefront' },
  lostfound: { label: 'Lost & Found', icon: 'manage-search' },
  conversation: { label: 'Conversation', icon: 'chat-bubble-outline' },
};

/** Has more than one element when the author edited the content between two reports. */
function getDistinctEvidence(reports: Report[]): Evidence[] {
  const copies = reports.map(report => report.evidence);
  return copies.filter((copy, index) => copies.findIndex(other => isEqual(other, copy)) === index);
}

function getEvidenceCaption(targetType: ReportTargetType, index: number): string {
  if (targetType === 'conversation') {
    return 'Messages the reporter chose';
  }
  return index === 0 ? 'As reported' : 'Earlier version';
}

function ReportLine({ report }: { report: Report }) {
  const { displayName } = useResident(report.reporterId);
  const age = formatAge(report.createdAt, useTimeContext());
  return (
    <Column>
      <Text variant="caption" isSecondary>
        <Text variant="captionStrong">{REPORT_REASON_LABELS[report.reason]}</Text>
        {` · ${joinDetails(displayName, age)}`}
      </Text>
      {report.note ? <Text variant="caption">“{report.note}”</Text> : null}
    </Column>
  );
}

function ReportCardView({ group }: { group: ReportGroup }) {
  const { targetType, authorId, reports } = group;
  const isHidden = targetType !== 'conversation' && reports.length >= AUTO_HIDE_REPORT_COUNT;
  return (
    <Card>
      <Row gap="sm" isWrapping>
        <Badge {...TARGET_BADGES[targetType]} tone="neutral" />
        <Badge label={formatCount(reports.length, 'report')} tone="warning" icon="outlined-flag" />
        {isHidden && <Badge label="Hidden for now" tone="error" />}
      </Row>
      <Row gap="md" justify="space-between">
        <ResidentLine userId={authorId} />
        <OpenTargetButton group={group} />
      </Row>
      {getDistinctEvidence(reports).map((evidence, index) => (
        <EvidenceView
          key={index}
          evidence={evidence}
          caption={getEvidenceCaption(targetType, index)}
        />
      ))}
      <Column gap="sm">
        {reports.map(report => (
          <ReportLine key={report.id} report={report} />
        ))}
      </Column>
      <ReportDecisionButtons subject={group} isHidden={isHidden} />
    </Card>
  );
}

// Grouping creates new objects for every change to the queue, so the comparison is by value.
export const ReportCard = memo(ReportCardView, isEqual);
