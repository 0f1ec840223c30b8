import type { RouteDefinition } from '../../navigation/types';
import { CommunityRulesScreen, PrivacyNoticeScreen } from '../onboarding/TermsScreens';
import { EditOfficeScreen } from './EditOfficeScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { OfficeScreen } from './OfficeScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileRoutes = {
  Profile: undefined;
  EditProfile: undefined;
  Office: undefined;
  EditOffice: undefined;
  CommunityRules: undefined;
  PrivacyNotice: undefined;
};

export const termsRoutes: RouteDefinition[] = [
  { name: 'CommunityRules', component: CommunityRulesScreen },
  { name: 'PrivacyNotice', component: PrivacyNoticeScreen },
];

/** Available whatever the status of the membership. */
export const profileRoutes: RouteDefinition[] = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'EditProfile', component: EditProfileScreen, isForm: true },
  { name: 'Office', component: OfficeScreen },
  { name: 'EditOffice', component: EditOfficeScreen, isForm: true, isManagerOnly: true },
  ...termsRoutes,
];
