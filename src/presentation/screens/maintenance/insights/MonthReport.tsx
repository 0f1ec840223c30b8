import { formatMonth } from '../../../../domain/calendarMonth';
import { ALL_AREAS, getMonthInsights, type InsightData } from '../../../../domain/requestInsights';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAreas } from '../useAreas';
import { AreaChart, MonthChart } from './charts';
import type { Metric } from './metrics';
import { MetricTiles } from './MetricTiles';

interface MonthReportProps {
  data: InsightData;
  month: string;
  chartMonths: string[];
  metric: Metric;
  onSelectMonth(month: string): void;
  onSelectMetric(metric: Metric): void;
}

function ChartTitle({ title, detail }: { title: string; detail: string }) {
  return (
    <Column>
      <Text role="heading" variant="subheading">
        {title}
      </Text>
      <Text variant="caption" isSecondary>
        {detail}
      </Text>
    </Column>
  );
}

export function MonthReport({ data, month, metric, ...props }: MonthReportProps) {
  const monthPoints = props.chartMonths.map(chartMonth => ({
    month: chartMonth,
    value: getMonthInsights(data, chartMonth, ALL_AREAS)[metric.key],
  }));
  const areaPoints = useAreas()
    .rows.map(area => ({ ...area, value: getMonthInsights(data, month, area.id)[metric.key] }))
    .filter(area => area.active || area.value)
    .sort((first, second) => (second.value ?? -1) - (first.value ?? -1));

  return (
    <>
      <MetricTiles
        insights={getMonthInsights(data, month, ALL_AREAS)}
        selectedMetric={metric}
        onSelect={props.onSelectMetric}
      />
      <Card>
        <ChartTitle title={`${metric.label} by month`} detail={metric.description} />
        <MonthChart
          metric={metric}
          points={monthPoints}
          selectedMonth={month}
          onSelect={props.onSelectMonth}
        />
      </Card>
      <Card>
        <ChartTitle title={`${metric.label} by area`} detail={formatMonth(month)} />
        <AreaChart metric={metric} points={areaPoints} />
      </Card>
    </>
  );
}
