import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../../core/route-params';
import { Header } from '../../../../shared/components/header.component';
import { Column } from '../../../../shared/components/layout.component';
import { QueryFallback } from '../../../../shared/query/query-states.component';
import { usePollingOptions } from '../../../../shared/query/use-polling-options';
import { OrderMap } from '../../../map';
import { useOrderQuery } from '../../dispatch.repository';

export function MonitorMapScreen({ route }: ScreenProps<'MonitorMap'>): ReactElement {
  const { orderId, stopId } = route.params;
  const { t } = useTranslation();
  const query = useOrderQuery(orderId, usePollingOptions());
  return (
    <Column isFlexible>
      <Header title={t('map.title')} subtitle={query.data?.code} />
      {query.data ? (
        <OrderMap order={query.data} initialStopId={stopId} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Column>
  );
}
