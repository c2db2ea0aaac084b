import { Component, Suspense, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '#src/components/ui/Button';
import { EmptyState } from '#src/components/ui/EmptyState';
import { PageSpinner } from '#src/components/ui/PageSpinner';
import { DownloadError } from '#src/utils/navigation/downloaded';
import { appT } from '#src/utils/text/appLanguage';

interface State {
  failure: 'download' | 'crash' | null;
}

/** Catches a screen that fails to draw or, on the web, to download. */
export class CrashBoundary extends Component<{ children: ReactNode }, State> {
  state: State = { failure: null };

  static getDerivedStateFromError(error: unknown): State {
    return { failure: error instanceof DownloadError ? 'download' : 'crash' };
  }

  // A browser remembers a failed download until the page is loaded again.
  retry = (): void => (Platform.OS === 'web' ? window.location.reload() : this.setState({ failure: null }));

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return <Suspense fallback={<PageSpinner />}>{this.props.children}</Suspense>;
    const t = appT();
    return (
      <EmptyState
        icon={failure === 'download' ? 'wifi-off' : 'alert-triangle'}
        message={t(`ui.screenFailed.${failure}`)}
      >
        <Button label={t('ui.tryAgain')} look="secondary" onPress={this.retry} />
      </EmptyState>
    );
  }
}
