import type { RouteDefinition } from '../../navigation/types';
import { ManagementScreen } from './ManagementScreen';

export type AdminRoutes = {
  Management: { section: 'applicants' | 'reports' | 'property' };
};

export const adminRoutes: RouteDefinition[] = [
  { name: 'Management', component: ManagementScreen, isManagerOnly: true },
];
