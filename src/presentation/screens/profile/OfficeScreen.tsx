import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { Card } from '../../components/Card';
import { Header } from '../../components/frame/Header';
import { Screen } from '../../components/frame/Screen';
import { ScrollContent } from '../../components/frame/ScrollContent';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Notice } from '../../components/Notice';
import { Column, Row } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Text } from '../../components/Text';
import { useComplex } from '../../hooks/useAccount';
import { MemberContext } from '../../providers/contexts';
import { hasOfficeContacts, OfficeContacts } from './OfficeContacts';

function OfficeDetails({ complexName }: { complexName: string }) {
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon="apartment" size={56} />
          <Column isFlexible>
            <Text variant="subheading">{complexName}</Text>
            <Text variant="caption" isSecondary>
              Management office
            </Text>
          </Column>
        </Row>
      </Card>
      <OfficeContacts />
      <Notice
        tone="neutral"
        message="If anyone is in danger, call your local emergency services first."
      />
    </>
  );
}

export function OfficeScreen() {
  const { navigate } = useNavigation();
  const complex = useComplex();
  const isManager = use(MemberContext)?.member.role === 'manager';
  const openForm = () => navigate('EditOffice');

  const editButton = isManager && (
    <IconButton icon="edit" label="Edit office details" onPress={openForm} />
  );
  return (
    <Screen header={<Header title="Office" trailing={editButton} />}>
      <ScrollContent>
        {hasOfficeContacts(complex) ? (
          <OfficeDetails complexName={complex.name} />
        ) : (
          <EmptyState
            icon="support-agent"
            title="No office details yet"
            message="The office's hours and numbers will appear here once they're added."
            action={
              isManager ? { label: 'Add details', icon: 'add', onPress: openForm } : undefined
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
