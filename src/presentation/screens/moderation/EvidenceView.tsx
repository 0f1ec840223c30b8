import { StyleSheet } from 'react-native';
import type { Evidence } from '../../../domain/report';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../domain/time';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { useResident } from '../../hooks/useResident';
import { useColors } from '../../hooks/useTheme';
import { useTimeContext } from '../../hooks/useTimeContext';

function ResidentName({ userId }: { userId: string }) {
  return useResident(userId).displayName;
}

function AttachedMessage({ message }: { message: Evidence['messages'][number] }) {
  const { displayName } = useResident(message.senderId);
  const sentAt = formatDateTime(message.sentAt, useTimeContext());
  return (
    <Column>
      <Text variant="caption" isSecondary>
        {joinDetails(displayName, sentAt)}
      </Text>
      <Text selectable>{message.text}</Text>
    </Column>
  );
}

export function EvidenceView({ evidence, caption }: { evidence: Evidence; caption: string }) {
  const { title, text, mentionUserIds, imageUrls, messages } = evidence;
  return (
    <Column gap="sm" style={[styles.evidence, { backgroundColor: useColors().background }]}>
      <Text variant="badge" isSecondary>
        {caption}
      </Text>
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      {mentionUserIds.map(userId => (
        <Text key={userId} variant="caption" isSecondary>
          Mentions <ResidentName userId={userId} />
        </Text>
      ))}
      {messages.map(message => (
        <AttachedMessage key={message.id} message={message} />
      ))}
      <PhotoGrid uris={imageUrls} />
    </Column>
  );
}

const styles = StyleSheet.create({
  evidence: { padding: SPACING.md, borderRadius: RADIUS.control },
});
