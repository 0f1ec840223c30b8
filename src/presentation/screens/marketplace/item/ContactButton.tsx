import type { ConversationSubject } from '../../../../domain/conversation';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useResident } from '../../../hooks/useResident';
import { useOpenConversation } from '../../conversations/useOpenConversation';
import { useBlockedIds } from '../../moderation/useBlockedIds';

/** Opens the conversation with an item's owner, or says why there can be none. */
export function ContactButton({ label, ...subject }: ConversationSubject & { label: string }) {
  const { openConversation, isOpening } = useOpenConversation();
  const isBlocked = useBlockedIds().has(subject.ownerId);
  const { status } = useResident(subject.ownerId);
  if (isBlocked) {
    return <Notice tone="neutral" icon="block" message="You've blocked this neighbor." />;
  }
  if (status === 'former') {
    return <Notice tone="neutral" message="This neighbor is no longer on Towerhall." />;
  }
  return (
    <Button
      label={label}
      icon="chat-bubble-outline"
      isLoading={isOpening}
      onPress={() => openConversation(subject)}
    />
  );
}
