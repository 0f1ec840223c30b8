import type { RouteDefinition } from '../../navigation/types';

export type MaintenanceRoutes = {
  RequestDetail: { requestId: string };
  KnownIssueDetail: { knownIssueId: string };
};

export const maintenanceRoutes: RouteDefinition[] = [];
