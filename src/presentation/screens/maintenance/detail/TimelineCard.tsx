import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListPlaceholder } from '../../../components/states/ListPlaceholder';
import { CardSkeletons } from '../../../components/states/Skeleton';
import { useIsOffline } from '../../../hooks/useConnection';
import type { LiveListResult } from '../../../hooks/useLiveList';

interface TimelineCardProps<Row> {
  /** Newest first. The card shows it oldest first. */
  list: LiveListResult<Row>;
  /** Precedes the oldest row. */
  header: ReactNode;
  renderRow(row: Row, isLast: boolean): ReactNode;
}

export function TimelineCard<Row>({ list, header, renderRow }: TimelineCardProps<Row>) {
  const isOffline = useIsOffline();
  if (list.status !== 'ready') {
    return <ListPlaceholder list={list} skeleton={<CardSkeletons count={1} />} />;
  }
  return (
    <Card>
      <View>
        {header}
        {list.hasMore && (
          <Button
            label="Show earlier"
            variant="text"
            isLoading={list.isLoadingMore}
            isDisabled={isOffline}
            onPress={list.loadMore}
          />
        )}
        {list.rows.map((row, index) => renderRow(row, index === 0)).reverse()}
      </View>
    </Card>
  );
}
