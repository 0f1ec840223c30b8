import { StyleSheet, View } from 'react-native';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../hooks/useTheme';

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export function ProgressBar({ label, doneCount, totalCount }: Progress & { label: string }) {
  const colors = useColors();
  const width = `${(100 * doneCount) / totalCount}%` as const;
  return (
    <Column
      accessible
      gap="sm"
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
    >
      <Row gap="sm" justify="space-between" isWrapping>
        <Text variant="bodyStrong">{label}</Text>
        <Text isSecondary>
          {doneCount.toLocaleString('en-US')} of {totalCount.toLocaleString('en-US')}
        </Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.tones.neutral.fill }]}>
        <View style={[styles.bar, { width, backgroundColor: colors.primary }]} />
      </View>
      <Text variant="caption" isSecondary>
        Keep the app open until this finishes.
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: RADIUS.full } });
