import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { useInbox } from './useInbox';

export function ConversationsButton() {
  const { navigate } = useNavigation();
  const { list, isUnread } = useInbox();
  return (
    <IconButton
      icon="chat-bubble-outline"
      label="Conversations"
      count={list.rows.filter(isUnread).length}
      onPress={() => navigate('Conversations')}
    />
  );
}
