import type { ReactNode } from 'react';
import type { Membership } from '../../../domain/membership';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatResidence } from './useFormatResidence';

interface PersonSummaryProps {
  person: Pick<Membership, 'displayName' | 'email' | 'towerId' | 'unit'>;
  /** Follows the name. */
  trailing?: ReactNode;
  /** Follows the e-mail, on its own line. */
  detail?: string | null;
}

/** What only managers see of a person: the unit and the e-mail, under the name. */
export function PersonSummary({ person, trailing, detail }: PersonSummaryProps) {
  const formatResidence = useFormatResidence();
  return (
    <Row gap="md" align="flex-start">
      <Avatar name={person.displayName} />
      <Column isFlexible>
        <Row gap="sm" align="flex-start">
          <Column isFlexible>
            <Text variant="bodyStrong">{person.displayName}</Text>
          </Column>
          {trailing}
        </Row>
        <Text>{formatResidence(person)}</Text>
        <Text variant="caption" isSecondary>
          {person.email}
        </Text>
        {detail ? (
          <Text variant="caption" isSecondary>
            {detail}
          </Text>
        ) : null}
      </Column>
    </Row>
  );
}
