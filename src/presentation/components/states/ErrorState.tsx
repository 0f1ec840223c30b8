import { useIsOffline } from '../../hooks/useConnection';
import { EmptyState } from './EmptyState';

/** Shown in place of content that has no cached copy and could not be loaded. */
export function ErrorState({ onRetry }: { onRetry(): void }) {
  const isOffline = useIsOffline();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone="neutral"
      title={isOffline ? 'Not saved on this phone yet' : "This didn't load"}
      message={
        isOffline
          ? "It will appear as soon as you're connected again."
          : 'Something went wrong on our side. Please try again.'
      }
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
