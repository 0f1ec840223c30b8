import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';

export function RecordsSection() {
  const { navigate } = useNavigation();
  return (
    <Section title="Office">
      <ListRow
        icon="people"
        title="Members"
        subtitle="Units, roles and move-outs"
        onPress={() => navigate('Members')}
      />
      <ListRow
        icon="fact-check"
        title="Roster"
        subtitle="Your list of who lives here"
        onPress={() => navigate('Roster')}
      />
      <ListRow
        icon="history"
        title="Audit log"
        subtitle="What each manager decided"
        onPress={() => navigate('AuditLog')}
      />
      <ListRow
        icon="support-agent"
        title="Office card"
        subtitle="Hours and phone numbers"
        onPress={() => navigate('Office')}
      />
    </Section>
  );
}
