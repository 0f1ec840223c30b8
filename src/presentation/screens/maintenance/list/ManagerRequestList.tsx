import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import isEqual from 'react-fast-compare';
import { OPEN_REQUESTS } from '../../../../domain/maintenance';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Stack';
import type { EmptyStateProps } from '../../../components/states/EmptyState';
import { LiveList } from '../../../components/states/LiveList';
import { useFloatingAction } from '../../../hooks/useFloatingAction';
import { TabScreen } from '../../../navigation/TabScreen';
import { KnownIssueSection } from '../knownIssues/KnownIssueSection';
import { useAreaName } from '../useAreas';
import { ManagerRequestCard } from './ManagerRequestCard';
import { RequestFilterBar } from './RequestFilterBar';
import { SelectionFooter } from './SelectionFooter';
import { useRequestList } from './useRequestList';
import { useRequestSelection } from './useRequestSelection';

export function ManagerRequestList() {
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState(OPEN_REQUESTS);
  const list = useRequestList(filter);
  const selection = useRequestSelection(list);
  const getAreaName = useAreaName();
  const isFiltered = !isEqual(filter, OPEN_REQUESTS);
  const createAction = { label: 'New request', onPress: () => navigate('RequestForm') };

  const noResults: EmptyStateProps = {
    icon: 'filter-alt-off',
    tone: 'neutral',
    title: 'No requests match',
    message: 'Try another status, tower or area.',
    action: { label: 'Reset filters', onPress: () => setFilter(OPEN_REQUESTS) },
  };
  const noRequests: EmptyStateProps = {
    icon: 'handyman',
    title: 'No open requests',
    message: "When a resident reports a problem, you'll see it here.",
    action: { ...createAction, icon: 'add' },
  };

  const header = (
    <Column gap="sm">
      <Row gap="sm" isWrapping justify="space-between">
        <Button
          label="Insights"
          icon="insights"
          variant="text"
          onPress={() => navigate('Insights')}
        />
        <Button
          label="Select"
          icon="checklist"
          variant="text"
          isDisabled={list.rows.length === 0}
          onPress={selection.startSelection}
        />
      </Row>
      {!isFiltered && <KnownIssueSection nextTitle="Requests" />}
    </Column>
  );

  return (
    <TabScreen
      floatingAction={useFloatingAction(list, selection.isActive ? undefined : createAction)}
      footer={selection.isActive && <SelectionFooter selection={selection} />}
    >
      <RequestFilterBar value={filter} onChange={setFilter} />
      <LiveList
        key={Object.values(filter).join()}
        list={list}
        topPadding={0}
        header={!selection.isActive && header}
        empty={isFiltered ? noResults : noRequests}
        renderRow={request => (
          <ManagerRequestCard
            request={request}
            areaName={getAreaName(request.areaId)}
            selectionState={selection.getState(request)}
            onToggle={selection.toggleRequest}
          />
        )}
      />
    </TabScreen>
  );
}
