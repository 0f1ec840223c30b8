import type { RouteDefinition } from '../../navigation/types';
import { termsRoutes } from '../profile/routes';
import { JoinScreen } from './JoinScreen';
import { NoMembershipScreen } from './NoMembershipScreen';
import { PasswordResetScreen } from './PasswordResetScreen';
import { PendingScreen } from './PendingScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';

export type OnboardingRoutes = {
  SignIn: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  Join: undefined;
  Pending: undefined;
};

export const signedOutRoutes: RouteDefinition[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'SignUp', component: SignUpScreen },
  { name: 'PasswordReset', component: PasswordResetScreen },
];

export const joinRoutes: RouteDefinition[] = [
  { name: 'Join', component: NoMembershipScreen },
  ...termsRoutes,
];

export const applicantRoutes: RouteDefinition[] = [
  { name: 'Pending', component: PendingScreen },
  { name: 'Join', component: JoinScreen },
];
