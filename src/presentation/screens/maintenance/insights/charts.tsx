import { StyleSheet, View } from 'react-native';
import { formatMonth } from '../../../../domain/calendarMonth';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/layout';
import { MAX_BAR_FONT_SCALE } from '../../../constants/typography';
import { useColors } from '../../../hooks/useTheme';
import { formatMetric, type Metric } from './metrics';

const MAX_COLUMN_HEIGHT = 96;
const AXIS_TEXT_PROPS = { isCentered: true, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

interface Point {
  value: number | null;
}

/** Returns a function from a value to its fraction of the largest one. */
function createScale(points: Point[]): (value: number | null) => number {
  const maxValue = Math.max(1, ...points.map(point => point.value ?? 0));
  return value => (value ?? 0) / maxValue;
}

interface MonthChartProps {
  metric: Metric;
  points: (Point & { month: string })[];
  selectedMonth: string;
  onSelect(month: string): void;
}

export function MonthChart({ metric, points, selectedMonth, onSelect }: MonthChartProps) {
  const colors = useColors();
  const getFraction = createScale(points);
  return (
    <Row gap="xs" align="stretch">
      {points.map(({ month, value }) => {
        const isSelected = month === selectedMonth;
        const textProps = { ...AXIS_TEXT_PROPS, isSecondary: !isSelected };
        const height = getFraction(value) * MAX_COLUMN_HEIGHT;
        const backgroundColor = isSelected ? colors.primary : colors.fieldBorder;
        return (
          <Touchable
            key={month}
            role="radio"
            label={`${formatMonth(month)}: ${formatMetric(metric, value)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            style={styles.month}
          >
            <Text variant="badge" {...textProps}>
              {formatMetric(metric, value)}
            </Text>
            <View style={[styles.column, { height, backgroundColor }]} />
            <Text variant={isSelected ? 'captionStrong' : 'caption'} {...textProps}>
              {formatMonth(month, 'MMM')}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

interface AreaChartProps {
  metric: Metric;
  points: (Point & { id: string; name: string })[];
}

export function AreaChart({ metric, points }: AreaChartProps) {
  const colors = useColors();
  const getFraction = createScale(points);
  return points.map(({ id, name, value }) => (
    <Column key={id} accessible aria-label={`${name}: ${formatMetric(metric, value)}`} gap="xs">
      <Row gap="md">
        <Text style={styles.areaName}>{name}</Text>
        <Text variant="bodyStrong">{formatMetric(metric, value)}</Text>
      </Row>
      <View style={[styles.bar, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.bar,
            { width: `${getFraction(value) * 100}%`, backgroundColor: colors.primary },
          ]}
        />
      </View>
    </Column>
  ));
}

const styles = StyleSheet.create({
  month: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: SPACING.xs },
  column: { width: 28, minHeight: 2, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  areaName: { flex: 1 },
  bar: { height: 8, borderRadius: RADIUS.full },
});
