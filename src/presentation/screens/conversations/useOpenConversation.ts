import { useNavigation } from '@react-navigation/native';
import type { ConversationSubject } from '../../../domain/conversation';
import { useRequest } from '../../hooks/useRequest';
import { useMemberServices } from '../../providers/contexts';
import { useOpenLinkedScreen } from './useOpenLinkedScreen';

interface ConversationOpener {
  /** Opens the member's thread with the subject's owner, and creates it the first time. */
  openConversation(subject: ConversationSubject): void;
  isOpening: boolean;
}

export function useOpenConversation(): ConversationOpener {
  const navigation = useNavigation();
  const openLinkedScreen = useOpenLinkedScreen();
  const { conversations } = useMemberServices();
  const { runRequest, isRunning } = useRequest();

  function openConversation(subject: ConversationSubject): void {
    runRequest(async () => {
      const conversationId = await conversations.ensureConversation(subject);
      // The member may have left the screen during the request.
      if (navigation.isFocused()) {
        openLinkedScreen('Conversation', { conversationId });
      }
    });
  }

  return { openConversation, isOpening: isRunning };
}
