import { StyleSheet } from 'react-native';
import { joinDetails } from '../../domain/text';
import { SPACING } from '../constants/layout';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useResident } from '../hooks/useResident';
import { Avatar } from './Avatar';
import { Badge } from './Badge';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ResidentLineProps {
  userId: string;
  /** Follows the tower, such as "8 min ago". */
  detail?: string;
  avatarSize?: number;
}

/** A resident's avatar, name and tower. The staff badge comes from the role, never the name. */
export function ResidentLine({ userId, detail, avatarSize }: ResidentLineProps) {
  const { status, displayName, towerName, role } = useResident(userId);
  const isManager = role === 'manager';
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md" style={styles.shrinking}>
      <Avatar name={status === 'member' ? displayName : null} size={avatarSize} />
      <Column style={styles.shrinking}>
        <Row isWrapping={isLargeText} style={styles.name}>
          <Text
            variant="bodyStrong"
            isSecondary={status !== 'member'}
            numberOfLines={isLargeText ? 2 : 1}
            style={styles.shrinking}
          >
            {displayName}
          </Text>
          {isManager && <Badge label="Staff" tone="info" icon="verified" />}
        </Row>
        <Text variant="caption" isSecondary>
          {joinDetails(isManager ? 'Management' : towerName, detail)}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { columnGap: SPACING.sm }, shrinking: { flexShrink: 1 } });
