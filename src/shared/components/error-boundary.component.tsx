import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { toError } from '../../core/api-error';
import { useDeviceServices } from '../../core/device-services.context';
import { Button } from './button.component';
import { Screen } from './screen.component';
import { EmptyState } from './states.component';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isScrollable={false}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

/** Reports a render error once and offers a retry. */
export function ReportingErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  const { crashReporter } = useDeviceServices();
  return (
    <ErrorBoundary
      FallbackComponent={CrashFallback}
      onError={error => crashReporter.reportError(toError(error))}
    >
      {children}
    </ErrorBoundary>
  );
}
