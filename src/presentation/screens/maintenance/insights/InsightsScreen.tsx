import { useState } from 'react';
import { addMonths, formatMonth, getCalendarMonth } from '../../../../domain/calendarMonth';
import { CHART_MONTH_COUNT } from '../../../../domain/requestInsights';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/frame/Header';
import { Screen } from '../../../components/frame/Screen';
import { ScrollContent } from '../../../components/frame/ScrollContent';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { ErrorState } from '../../../components/states/ErrorState';
import { CardSkeletons } from '../../../components/states/Skeleton';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { useComplex, useTowers } from '../../../hooks/useAccount';
import { useRequest } from '../../../hooks/useRequest';
import { useTimeContext } from '../../../hooks/useTimeContext';
import { useMemberServices } from '../../../providers/contexts';
import { useAreas } from '../useAreas';
import { OPENED_METRIC } from './metrics';
import { MonthReport } from './MonthReport';
import { useInsightData } from './useInsightData';

const HEADER = <Header title="Insights" />;

/** The charted months, oldest first. They move a whole page at a time, to include `month`. */
function listChartMonths(lastMonth: string, month: string): string[] {
  const firstMonth = addMonths(lastMonth, 1 - CHART_MONTH_COUNT);
  if (month < firstMonth) {
    return listChartMonths(addMonths(firstMonth, -1), month);
  }
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
}

function ExportButton({ month }: { month: string }) {
  const { maintenance } = useMemberServices();
  const { timezone } = useComplex();
  const towers = useTowers();
  const { rows: areas, status } = useAreas();
  const { runRequest, isRunning } = useRequest();
  return (
    <Button
      label={`Export ${formatMonth(month, 'MMMM')} as CSV`}
      icon="ios-share"
      isLoading={isRunning}
      isDisabled={status !== 'ready'}
      onPress={() => runRequest(() => maintenance.exportMonth(month, { timezone, areas, towers }))}
    />
  );
}

export function InsightsScreen() {
  const { now, timezone } = useTimeContext();
  const currentMonth = getCalendarMonth(now, timezone);
  const [month, setMonth] = useState(currentMonth);
  const [metric, setMetric] = useState(OPENED_METRIC);
  const chartMonths = listChartMonths(currentMonth, month);
  const { data, hasFailed, hasDataBefore, refresh } = useInsightData(chartMonths[0] ?? month);

  if (data?.summaries.length === 0) {
    return (
      <Screen header={HEADER}>
        <ScrollContent>
          <EmptyState
            icon="insights"
            title="No figures yet"
            message="Monthly figures appear here after the first request."
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <Screen header={HEADER} footer={<ExportButton month={month} />}>
      <ScrollContent topPadding={SPACING.sm}>
        <Row gap="sm">
          <IconButton
            icon="chevron-left"
            label="Previous month"
            isDisabled={!hasDataBefore(month)}
            onPress={() => setMonth(addMonths(month, -1))}
          />
          <Column isFlexible aria-live="polite">
            <Text role="heading" variant="heading" isCentered>
              {month === currentMonth ? `${formatMonth(month, 'MMMM')} so far` : formatMonth(month)}
            </Text>
          </Column>
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={month === currentMonth}
            onPress={() => setMonth(addMonths(month, 1))}
          />
        </Row>
        {data && (
          <MonthReport
            data={data}
            month={month}
            chartMonths={chartMonths}
            metric={metric}
            onSelectMonth={setMonth}
            onSelectMetric={setMetric}
          />
        )}
        {!data && (hasFailed ? <ErrorState onRetry={refresh} /> : <CardSkeletons count={3} />)}
      </ScrollContent>
    </Screen>
  );
}
