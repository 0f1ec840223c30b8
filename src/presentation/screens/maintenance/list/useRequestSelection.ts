import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { REQUEST_LIMITS, type MaintenanceRequest } from '../../../../domain/maintenance';
import { getManagerNextStatuses } from '../../../../domain/requestStatus';
import type { LiveListResult } from '../../../hooks/useLiveList';

const { maxBatchSize } = REQUEST_LIMITS;

export type SelectionState = 'inactive' | 'selected' | 'unselected' | 'disabled';

export interface RequestSelection {
  isActive: boolean;
  /** All have the same status. A request that is moved or filtered out leaves the selection. */
  requests: MaintenanceRequest[];
  /** The rows that "Select all" would take are still loading. */
  isLoading: boolean;
  getState(request: MaintenanceRequest): SelectionState;
  /** Keeps its identity, so that it re-renders no row. */
  toggleRequest(request: MaintenanceRequest): void;
  selectAllRequests(): void;
  startSelection(): void;
  stopSelection(): void;
}

function isMovable(request: MaintenanceRequest): boolean {
  return getManagerNextStatuses(request.status).length > 0;
}

function getSelectionKey({ id, status }: MaintenanceRequest): string {
  return `${id}:${status}`;
}

export function useRequestSelection(list: LiveListResult<MaintenanceRequest>): RequestSelection {
  const { rows, hasMore, isLive, loadMore } = list;
  const [selected, setSelected] = useState<MaintenanceRequest[] | null>(null);
  const isActive = selected !== null;
  const selectedKeys = new Set(selected?.map(getSelectionKey));
  const requests = rows.filter(request => selectedKeys.has(getSelectionKey(request)));
  const isLoading = isActive && isLive && hasMore && rows.length < maxBatchSize;

  useEffect(() => {
    if (isLoading) {
      loadMore();
    }
  }, [isLoading, loadMore]);

  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelected(null);
        return true;
      });
      return () => subscription.remove();
    }, [isActive]),
  );

  const toggleRequest = useCallback((request: MaintenanceRequest) => {
    setSelected(current => {
      const sameStatusRequests = current?.filter(other => other.status === request.status) ?? [];
      const otherRequests = sameStatusRequests.filter(other => other.id !== request.id);
      const isAdded = otherRequests.length === sameStatusRequests.length && isMovable(request);
      return isAdded ? [...otherRequests, request] : otherRequests;
    });
  }, []);

  function getState(request: MaintenanceRequest): SelectionState {
    if (!isActive) {
      return 'inactive';
    }
    if (selectedKeys.has(getSelectionKey(request))) {
      return 'selected';
    }
    const hasSameStatus = request.status === (requests[0] ?? request).status;
    const isSelectable = isMovable(request) && hasSameStatus && requests.length < maxBatchSize;
    return isSelectable ? 'unselected' : 'disabled';
  }

  function selectAllRequests(): void {
    const status = (requests[0] ?? rows.find(isMovable))?.status;
    setSelected(rows.filter(request => request.status === status).slice(0, maxBatchSize));
  }

  return {
    isActive,
    requests,
    isLoading,
    getState,
    toggleRequest,
    selectAllRequests,
    startSelection: () => setSelected([]),
    stopSelection: () => setSelected(null),
  };
}
