import { Component, type ReactNode } from 'react';
import { EmptyState } from './states/EmptyState';
import { FullScreen } from './states/FullScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Without it, the way back is to render the children again. */
  onGoBack?(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    const { children, onGoBack } = this.props;
    if (!this.state.hasError) {
      return children;
    }
    const retry = { label: 'Try again', onPress: () => this.setState({ hasError: false }) };
    return (
      <FullScreen>
        <EmptyState
          icon="error-outline"
          title="Something went wrong"
          message="This screen couldn't be shown. Your drafts are safe."
          action={onGoBack ? { label: 'Go back', onPress: onGoBack } : retry}
        />
      </FullScreen>
    );
  }
}
