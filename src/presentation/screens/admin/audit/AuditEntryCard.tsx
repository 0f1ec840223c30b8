import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { AuditAction, AuditEntry } from '../../../../domain/audit';
import { joinDetails } from '../../../../domain/text';
import { formatDateTime } from '../../../../domain/time';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../constants/colors';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useLiveDocument } from '../../../hooks/useLiveDocument';
import { useColors } from '../../../hooks/useTheme';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useMemberServices } from '../../../providers/contexts';

interface ActionDisplay {
  icon: IconName;
  tone: Tone;
  formatTitle(name: string, content: string): string;
}

const ACTION_DISPLAYS: Record<AuditAction, ActionDisplay> = {
  memberApproved: { icon: 'how-to-reg', tone: 'success', formatTitle: name => `Approved ${name}` },
  memberRejected: { icon: 'close', tone: 'warning', formatTitle: name => `Rejected ${name}` },
  memberMoved: {
    icon: 'swap-horiz',
    tone: 'info',
    formatTitle: name => `Changed the unit of ${name}`,
  },
  memberRemoved: { icon: 'person-remove', tone: 'error', formatTitle: name => `Removed ${name}` },
  managerAdded: {
    icon: 'add-moderator',
    tone: 'info',
    formatTitle: name => `Made ${name} a manager`,
  },
  managerRemoved: {
    icon: 'remove-moderator',
    tone: 'warning',
    formatTitle: name => `Ended the manager role of ${name}`,
  },
  contentHidden: {
    icon: 'visibility-off',
    tone: 'error',
    formatTitle: (name, content) => `Hid ${content} by ${name}`,
  },
  contentRestored: {
    icon: 'visibility',
    tone: 'success',
    formatTitle: (name, content) => `Restored ${content} by ${name}`,
  },
  conversationReportHandled: {
    icon: 'forum',
    tone: 'warning',
    formatTitle: name => `Handled a report on messages from ${name}`,
  },
  reportsDismissed: {
    icon: 'outlined-flag',
    tone: 'neutral',
    formatTitle: (name, content) => `Dismissed reports on ${content} by ${name}`,
  },
};

const CONTENT_LABELS: Record<string, string> = {
  post: 'a post',
  reply: 'a reply',
  listing: 'a listing',
  lostfound: 'a Lost & Found item',
  conversation: 'messages',
};

/** Reads the membership: unlike the profile, it also names a rejected or removed person. */
function useMemberName(userId: string): string {
  const { row, status } = useLiveDocument(useMemberServices().members.watchMember(userId));
  return row?.displayName ?? (status === 'unavailable' ? 'a former resident' : '…');
}

export const AuditEntryCard = memo(function AuditEntryCardView({ entry }: { entry: AuditEntry }) {
  const { navigate } = useNavigation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { icon, tone, formatTitle } = ACTION_DISPLAYS[entry.action];
  const content = CONTENT_LABELS[entry.targetType ?? ''] ?? 'content';
  const title = formatTitle(useMemberName(entry.subjectUserId), content);
  const time = formatDateTime(entry.createdAt, useTimeContext());
  const byline = `By ${useMemberName(entry.actorId)}`;

  // Hidden content is in no list, so this is where a manager finds it again to restore it.
  function openSubject(): void {
    const { targetType, targetId, subjectUserId } = entry;
    if (targetId && targetType === 'post') {
      navigate('PostDetail', { postId: targetId });
    } else if (targetId && targetType === 'listing') {
      navigate('ListingDetail', { listingId: targetId });
    } else if (targetId && targetType === 'lostfound') {
      navigate('LostFoundDetail', { itemId: targetId });
    } else {
      navigate('MemberDetail', { userId: subjectUserId });
    }
  }

  return (
    <Card label={joinDetails(title, byline, time)} onPress={openSubject}>
      <Row gap="md">
        {!isLargeText && <IconTile icon={icon} tone={tone} size={40} />}
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" isSecondary>
            {byline}
          </Text>
          <Text variant="caption" isSecondary>
            {time}
          </Text>
        </Column>
        <Icon name="chevron-right" color={colors.secondaryText} />
      </Row>
    </Card>
  );
});
