import { useEffect, useState } from 'react';
import type { PermissionState } from '../../../domain/interfaces/PushGateway';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useServices } from '../../providers/contexts';

/** Checks again on returning to the app, because the permission is changed in Settings. */
export function usePushPermission(): PermissionState | null {
  const { gateway } = useServices().push;
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  useEffect(() => {
    if (isForeground) {
      gateway.permissionState().then(setPermission);
    }
  }, [gateway, isForeground]);
  return permission;
}
