import { StyleSheet } from 'react-native';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <Column gap="xs" style={styles.introduction}>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text isSecondary>{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: SPACING.sm } });
