import { useNavigation } from '@react-navigation/native';
import { getOtherParticipantId, type Conversation } from '../../../domain/conversation';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import type { SheetAction } from '../../components/sheets/ActionList';
import { DocumentFallback } from '../../components/states/DocumentFallback';
import { useMember } from '../../hooks/useAccount';
import { useLiveDocument } from '../../hooks/useLiveDocument';
import { useResident } from '../../hooks/useResident';
import { useViewedTarget } from '../../hooks/useViewedTarget';
import { useRouteParams } from '../../navigation/types';
import { useMemberServices } from '../../providers/contexts';
import { useSheet } from '../../providers/SheetProvider';
import { useBlockAction } from '../moderation/useBlockAction';
import { useBlockedIds } from '../moderation/useBlockedIds';
import { MessageComposer } from './MessageComposer';
import { SubjectBar } from './SubjectBar';
import { Thread } from './Thread';

interface ParticipantProps {
  conversationId: string;
  otherUserId: string;
}

function ThreadHeader({ conversationId, otherUserId }: ParticipantProps) {
  const { navigate } = useNavigation();
  const { showActions } = useSheet();
  const getBlockAction = useBlockAction();
  const { status, displayName, towerName, role } = useResident(otherUserId);

  function showOptions(): void {
    const reportAction: SheetAction = {
      label: 'Report',
      description: 'Choose which messages the office sees',
      icon: 'outlined-flag',
      onPress: () => navigate('ReportMessages', { conversationId }),
    };
    const blockActions = status === 'former' ? [] : [getBlockAction(otherUserId)];
    showActions(displayName, [reportAction, ...blockActions]);
  }

  return (
    <Header
      title={displayName}
      subtitle={role === 'manager' ? 'Management' : towerName}
      trailing={<IconButton icon="more-horiz" label="Conversation options" onPress={showOptions} />}
    />
  );
}

function ThreadFooter({ conversationId, otherUserId }: ParticipantProps) {
  const getBlockAction = useBlockAction();
  const isBlocked = useBlockedIds().has(otherUserId);
  const { status } = useResident(otherUserId);
  if (status === 'former') {
    return (
      <Notice
        tone="neutral"
        icon="person-off"
        message="This neighbor is no longer here, so you can't send new messages."
      />
    );
  }
  if (isBlocked) {
    return (
      <Notice
        tone="neutral"
        icon="block"
        message="You blocked this neighbor. Neither of you can send messages."
        action={getBlockAction(otherUserId)}
      />
    );
  }
  return <MessageComposer conversationId={conversationId} />;
}

function LoadedConversation({ conversation }: { conversation: Conversation }) {
  const otherUserId = getOtherParticipantId(conversation, useMember().userId);
  const participant = { conversationId: conversation.id, otherUserId };
  useViewedTarget(conversation.id);
  return (
    <Screen header={<ThreadHeader {...participant} />} footer={<ThreadFooter {...participant} />}>
      <SubjectBar conversation={conversation} />
      <Thread conversationId={conversation.id} subjectType={conversation.subjectType} />
    </Screen>
  );
}

export function ConversationScreen() {
  const { conversationId } = useRouteParams<'Conversation'>();
  const { conversations } = useMemberServices();
  const conversation = useLiveDocument(conversations.watchConversation(conversationId));
  if (!conversation.row) {
    return (
      <DocumentFallback
        title="Conversation"
        document={conversation}
        unavailableMessage="This conversation can't be opened."
      />
    );
  }
  return <LoadedConversation conversation={conversation.row} />;
}
