import type { RouteDefinition } from '../../navigation/types';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

export type ProfileRoutes = {
  Profile: undefined;
  EditProfile: undefined;
};

/** Available whatever the status of the membership. */
export const profileRoutes: RouteDefinition[] = [
  { name: 'Profile', component: ProfileScreen },
  { name: 'EditProfile', component: EditProfileScreen, isForm: true },
];
