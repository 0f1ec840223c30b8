import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MonthInsights } from '../../../../domain/requestInsights';
import { Column, Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SHADOW, SPACING } from '../../../constants/layout';
import { useColors } from '../../../hooks/useTheme';
import { COUNT_METRICS, DURATION_METRICS, formatMetric, type Metric } from './metrics';

/** At the default text size. Tiles share their row equally, and wrap when the text is larger. */
const MIN_TILE_WIDTH = 88;

interface MetricTilesProps {
  insights: MonthInsights;
  selectedMetric: Metric;
  onSelect(metric: Metric): void;
}

/** The month's figures. Each one is also the control that charts it. */
export function MetricTiles({ insights, selectedMetric, onSelect }: MetricTilesProps) {
  const colors = useColors();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  function renderTile(metric: Metric) {
    const isSelected = metric === selectedMetric;
    const backgroundColor = isSelected ? colors.primary : colors.surface;
    const value = formatMetric(metric, insights[metric.key]);
    return (
      <Touchable
        key={metric.key}
        role="radio"
        label={`${metric.label}: ${value}`}
        aria-checked={isSelected}
        onPress={() => onSelect(metric)}
        style={[styles.tile, { flexBasis, backgroundColor }]}
      >
        <Text variant="caption" color={isSelected ? colors.onPrimary : colors.secondaryText}>
          {metric.label}
        </Text>
        <Text variant="title" color={isSelected ? colors.onPrimary : colors.text}>
          {value}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column role="radiogroup" gap="sm">
      {[COUNT_METRICS, DURATION_METRICS].map((metrics, index) => (
        <Row key={index} gap="sm" align="stretch" isWrapping>
          {metrics.map(renderTile)}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.card, boxShadow: SHADOW.card },
});
