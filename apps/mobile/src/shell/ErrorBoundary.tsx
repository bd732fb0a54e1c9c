import { t } from '@lingui/core/macro';
import { Component, type ReactNode } from 'react';
import { ErrorState, Screen } from '../ui';

interface Props {
  onError: (error: unknown) => void;
  /** Renders nothing after an error, for children that have no UI. */
  isHeadless?: boolean;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    if (this.props.isHeadless) return null;
    return (
      <Screen>
        <ErrorState
          message={t`На цьому екрані стався збій. Решта застосунку працює.`}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
