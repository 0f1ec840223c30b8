import type { MemberDependencies } from '../dependencies';
import { createKnownIssuesService } from './knownIssues.service';
import { createRequestInsightsService } from './requestInsights.service';
import { createRequestsService } from './requests.service';
import { createRequestTimelineService } from './requestTimeline.service';

export function createMaintenanceService(dependencies: MemberDependencies) {
  return {
    ...createRequestsService(dependencies),
    ...createRequestTimelineService(dependencies),
    ...createKnownIssuesService(dependencies),
    ...createRequestInsightsService(dependencies),
  };
}
