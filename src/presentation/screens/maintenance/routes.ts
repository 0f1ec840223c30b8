import type { RouteDefinition } from '../../navigation/types';
import { RequestDetailScreen } from './detail/RequestDetailScreen';
import { InsightsScreen } from './insights/InsightsScreen';
import { KnownIssueDetailScreen } from './knownIssues/KnownIssueDetailScreen';
import { RequestFormScreen } from './RequestFormScreen';

export type MaintenanceRoutes = {
  RequestDetail: { requestId: string };
  RequestForm: { areaId: string } | undefined;
  KnownIssueDetail: { knownIssueId: string };
  Insights: undefined;
};

export const maintenanceRoutes: RouteDefinition[] = [
  { name: 'RequestDetail', component: RequestDetailScreen },
  { name: 'RequestForm', component: RequestFormScreen, isForm: true },
  { name: 'KnownIssueDetail', component: KnownIssueDetailScreen },
  { name: 'Insights', component: InsightsScreen, isManagerOnly: true },
];
