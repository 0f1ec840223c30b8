import { useNavigation } from '@react-navigation/native';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { LiveList } from '../../components/states/LiveList';
import { ConversationCard } from './ConversationCard';
import { useInbox } from './useInbox';

export function ConversationsScreen() {
  const { navigate } = useNavigation();
  const { list, isUnread } = useInbox();
  return (
    <Screen header={<Header title="Conversations" />}>
      <LiveList
        list={list}
        renderRow={row => <ConversationCard conversation={row} isUnread={isUnread(row)} />}
        empty={{
          icon: 'chat-bubble-outline',
          title: 'No conversations yet',
          message: 'Message a neighbor about a listing or a lost item, and it will show up here.',
          action: {
            label: 'Browse the marketplace',
            icon: 'storefront',
            onPress: () => navigate('Home', { screen: 'Marketplace' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
