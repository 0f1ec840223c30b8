import type { RouteDefinition } from '../../navigation/types';
import { SelectApplicantsScreen } from './applicants/SelectApplicantsScreen';
import { AuditLogScreen } from './audit/AuditLogScreen';
import { ManagementScreen } from './ManagementScreen';
import { MemberDetailScreen } from './members/MemberDetailScreen';
import { MembersScreen } from './members/MembersScreen';
import { RosterImportScreen } from './roster/RosterImportScreen';
import { RosterScreen } from './roster/RosterScreen';

export type AdminRoutes = {
  Management: { section: 'applicants' | 'reports' | 'property' };
  SelectApplicants: { query: string };
  Members: undefined;
  MemberDetail: { userId: string };
  Roster: undefined;
  RosterImport: undefined;
  AuditLog: undefined;
};

export const adminRoutes: RouteDefinition[] = [
  { name: 'Management', component: ManagementScreen, isManagerOnly: true },
  {
    name: 'SelectApplicants',
    component: SelectApplicantsScreen,
    isManagerOnly: true,
    isForm: true,
  },
  { name: 'Members', component: MembersScreen, isManagerOnly: true },
  { name: 'MemberDetail', component: MemberDetailScreen, isManagerOnly: true },
  { name: 'Roster', component: RosterScreen, isManagerOnly: true },
  { name: 'RosterImport', component: RosterImportScreen, isManagerOnly: true, isForm: true },
  { name: 'AuditLog', component: AuditLogScreen, isManagerOnly: true },
];
