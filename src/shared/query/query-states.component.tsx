import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../core/api-error';
import { Button } from '../components/button.component';
import { Notice } from '../components/notice.component';
import { ErrorState, LoadingSkeleton } from '../components/states.component';
import { useFormatters } from '../formatters';

interface QueryStateProps {
  query: Pick<UseQueryResult, 'error' | 'isRefetchError' | 'isFetching' | 'dataUpdatedAt'> & {
    refetch: () => unknown;
  };
}

/** Stands in for the content of a query that has no data: a skeleton, or the error with Retry. */
export function QueryFallback({ query }: QueryStateProps): ReactElement {
  if (!query.error) return <LoadingSkeleton />;
  return <ErrorState error={query.error} onRetry={query.refetch} />;
}

/** Says that the data on screen could not be refreshed. Renders nothing while it is current. */
export function StaleDataNotice({ query }: QueryStateProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();
  if (!query.isRefetchError) return null;

  const isOffline = getErrorCode(query.error) === 'network_unreachable';
  return (
    <Notice
      tone="warning"
      icon={isOffline ? 'cloud-offline-outline' : 'warning'}
      title={t(isOffline ? 'errors.network_unreachable' : 'query.refreshFailed')}
      message={t('query.staleData', {
        timePhrase: formatTimePhrase(new Date(query.dataUpdatedAt)),
      })}
      action={
        <Button
          label={t('common.retry')}
          variant="text"
          isCompact
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      }
    />
  );
}
