import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, EmptyState, Screen} from '../../components';
import type {CrashReporter} from '../../services/crashReporter';
import {clearPersistedCache} from '../../store/persistence';

type ErrorBoundaryProps = {crashReporter: CrashReporter; children: ReactNode};
type ErrorBoundaryState = {hasError: boolean};

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.recordError(error, 'render');
  }

  private readonly restartApp = async (): Promise<void> => {
    // If a cached record caused the error, restoring it would cause the error again.
    await clearPersistedCache(this.props.crashReporter);
    this.setState({hasError: false});
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashScreen onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}

function CrashScreen({onRestart}: {onRestart: () => void}) {
  const {t} = useTranslation();

  return (
    <Screen
      edges={['top', 'bottom']}
      footer={<Button label={t('app.restart')} onPress={onRestart} />}>
      <EmptyState
        icon="disc-alert"
        title={t('app.crashTitle')}
        message={t('app.crashMessage')}
      />
    </Screen>
  );
}
