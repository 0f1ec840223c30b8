import { OFFLINE_MESSAGE } from '../../errorMessages';
import { useIsOffline } from '../../hooks/useConnection';
import { Notice } from '../Notice';

/** The reason that input cannot be sent, or that the last attempt failed. */
export function SubmitNotice({ submitError }: { submitError?: string | null }) {
  if (useIsOffline()) {
    return <Notice tone="warning" icon="cloud-off" message={OFFLINE_MESSAGE} />;
  }
  // An attempt that was refused offline needs no explanation once the connection is back.
  if (!submitError || submitError === OFFLINE_MESSAGE) {
    return null;
  }
  return <Notice tone="error" message={submitError} />;
}
