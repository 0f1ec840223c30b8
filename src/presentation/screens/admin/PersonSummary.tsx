import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Membership } from '../../../domain/membership';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useIsLargeText } from '../../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" align="flex-start">
      {!isLargeText && <Avatar name={person.displayName} />}
      <Column isFlexible>
        <Row
          align="flex-start"
          justify="space-between"
          isWrapping={isLargeText}
          style={styles.heading}
        >
          <Text variant="bodyStrong" style={styles.name}>
            {person.displayName}
          </Text>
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

const styles = StyleSheet.create({ heading: { columnGap: SPACING.sm }, name: { flexShrink: 1 } });
