import { Component, type ReactNode, Suspense } from 'react';
import { Platform } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

/** Catches a screen that fails to draw or, on the web, to download. */
export class CrashBoundary extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  // A browser remembers a failed download until the page is loaded again.
  retry = (): void => (Platform.OS === 'web' ? window.location.reload() : this.setState({ hasCrashed: false }));

  render(): ReactNode {
    if (!this.state.hasCrashed) return <Suspense fallback={<Spinner />}>{this.props.children}</Suspense>;
    return (
      <EmptyState icon="alert-triangle" message="This screen could not be opened. Check your connection">
        <Button label="Try again" look="secondary" onPress={this.retry} />
      </EmptyState>
    );
  }
}
