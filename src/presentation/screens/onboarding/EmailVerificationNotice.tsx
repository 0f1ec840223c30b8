import { useEffect, useState } from 'react';
import { Notice } from '../../components/Notice';
import { useUser } from '../../hooks/useAccount';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useRequest } from '../../hooks/useRequest';
import { useToast } from '../../hooks/useToast';
import { useServices } from '../../providers/contexts';

/** Asks Auth on mount, whenever `refreshCount` changes, and on each return to the foreground. */
function useIsEmailUnverified(refreshCount: number): boolean {
  const { auth } = useServices();
  const isForeground = useIsForeground();
  const [isUnverified, setIsUnverified] = useState(false);

  useEffect(() => {
    if (isForeground) {
      // A failed check keeps the previous result.
      auth.fetchIsEmailVerified().then(
        isVerified => setIsUnverified(!isVerified),
        () => {},
      );
    }
  }, [auth, isForeground, refreshCount]);

  return isUnverified;
}

export function EmailVerificationNotice({ refreshCount }: { refreshCount: number }) {
  const { auth } = useServices();
  const { email } = useUser();
  const isUnverified = useIsEmailUnverified(refreshCount);
  const showToast = useToast();
  const { runRequest, isRunning } = useRequest();

  async function resendLink(): Promise<void> {
    await auth.sendVerificationLink();
    showToast('Link sent. Check your spam folder too.');
  }

  if (!isUnverified) {
    return null;
  }
  return (
    <Notice
      icon="mark-email-unread"
      message={`Confirm your e-mail with the link we sent to ${email}. It helps the office verify you sooner.`}
      action={{
        label: isRunning ? 'Sending…' : 'Send the link again',
        onPress: () => runRequest(resendLink),
      }}
    />
  );
}
