import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import type { Push } from '../../../domain/interfaces/PushGateway';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { useMemberSession, useServices } from '../../providers/contexts';
import { PushBanner } from './PushBanner';

/** Only another urgent push, or a push with the same `targetId`, replaces an urgent banner. */
function canReplacePush(current: Push | null, received: Push): boolean {
  return !current?.isUrgent || received.isUrgent || received.targetId === current.targetId;
}

/** Registers the device, shows foreground pushes, and opens the target of a tapped one. */
export function PushListener() {
  const navigation = useNavigation();
  const { push: pushService } = useServices();
  const { member, activity } = useMemberSession();
  const openTarget = useOpenTarget();
  const [push, setPush] = useState<Push | null>(null);
  const dismissPush = useCallback(() => setPush(null), []);

  useEffect(() => pushService.gateway.onOpen(openTarget), [pushService, openTarget]);

  useEffect(() => {
    function showPush(received: Push): void {
      const isHomeVisible = (navigation.getState()?.index ?? 0) === 0;
      const { viewedTargetId, mutedCollapseKeys } = activity.getState();
      const isAlreadyVisible =
        received.targetId === viewedTargetId ||
        mutedCollapseKeys.includes(received.collapseKey) ||
        (received.isUrgent && isHomeVisible);
      if (!isAlreadyVisible) {
        setPush(current => (canReplacePush(current, received) ? received : current));
      }
    }
    return pushService.startReceiving(member.userId, showPush);
  }, [pushService, member, activity, navigation]);

  if (!push) {
    return null;
  }
  return (
    <PushBanner
      key={push.id}
      push={push}
      onDismiss={dismissPush}
      onOpen={() => {
        dismissPush();
        openTarget(push);
      }}
    />
  );
}
