import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';

export function ConversationsButton() {
  const { navigate } = useNavigation();
  return (
    <IconButton
      icon="chat-bubble-outline"
      label="Conversations"
      onPress={() => navigate('Conversations')}
    />
  );
}
