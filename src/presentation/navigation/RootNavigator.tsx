import { useStore } from 'zustand';
import { FullScreen } from '../components/states/FullScreen';
import { useLiveValue } from '../hooks/useLiveState';
import {
  AccountContext,
  MemberContext,
  useAccountSession,
  useRuntime,
} from '../providers/contexts';
import { PushListener } from '../screens/notifications/PushListener';
import { ConnectingScreen } from '../screens/onboarding/ConnectingScreen';
import { applicantRoutes, joinRoutes, signedOutRoutes } from '../screens/onboarding/routes';
import { profileRoutes } from '../screens/profile/routes';
import type { MemberSession } from '../store/memberSession';
import { managerRoutes, residentRoutes } from './memberRoutes';
import { RouteStack } from './RouteStack';

function SignedInNavigator({ memberSession }: { memberSession: MemberSession | null }) {
  const account = useAccountSession();
  const membership = useLiveValue(account.membership);
  const complex = useLiveValue(account.complex);
  const towers = useLiveValue(account.towers);

  if (membership === undefined || !complex || !towers) {
    return <ConnectingScreen hasFailed={complex === null} />;
  }
  if (membership === null) {
    return <RouteStack key="join" routes={joinRoutes} />;
  }
  if (!memberSession) {
    return <RouteStack key="applicant" routes={[...applicantRoutes, ...profileRoutes]} />;
  }
  const { role, towerId, approvedAt } = memberSession.member;
  return (
    <MemberContext key={`${role} ${towerId} ${approvedAt}`} value={memberSession}>
      <RouteStack
        routes={role === 'manager' ? managerRoutes : residentRoutes}
        overlay={<PushListener />}
      />
    </MemberContext>
  );
}

/** The session decides which routes exist, so a screen that the user may not see is unreachable. */
export function RootNavigator() {
  const { isLaunching, account, member } = useStore(useRuntime().session);
  if (isLaunching) {
    return <FullScreen>{null}</FullScreen>;
  }
  if (!account) {
    return <RouteStack routes={signedOutRoutes} />;
  }
  return (
    <AccountContext key={account.userId} value={account}>
      <SignedInNavigator memberSession={member} />
    </AccountContext>
  );
}
