import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';

export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text isSecondary>{message}</Text>
    </Column>
  );
}
