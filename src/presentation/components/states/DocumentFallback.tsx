import { useNavigation } from '@react-navigation/native';
import { useIsOffline } from '../../hooks/useConnection';
import type { LiveDocumentResult } from '../../hooks/useLiveDocument';
import { Header } from '../frame/Header';
import { Screen } from '../frame/Screen';
import { ScrollContent } from '../frame/ScrollContent';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { CardSkeletons } from './Skeleton';

interface DocumentFallbackProps {
  title: string;
  document: LiveDocumentResult<unknown>;
  /** Says why the document may be gone. */
  unavailableMessage: string;
}

function FallbackContent({ document, unavailableMessage }: DocumentFallbackProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (document.status === 'unavailable') {
    return (
      <EmptyState
        icon="visibility-off"
        tone="neutral"
        title="No longer available"
        message={unavailableMessage}
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  if (document.status === 'error' || isOffline) {
    return <ErrorState onRetry={document.refresh} />;
  }
  return <CardSkeletons count={2} />;
}

/** The screen that a detail shows while it has no row: loading, failed, or no longer available. */
export function DocumentFallback(props: DocumentFallbackProps) {
  return (
    <Screen header={<Header title={props.title} />}>
      <ScrollContent>
        <FallbackContent {...props} />
      </ScrollContent>
    </Screen>
  );
}
