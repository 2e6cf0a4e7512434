import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../header.component';
import { Screen } from '../screen.component';
import { EmptyState } from '../states.component';

/** Replaces a driver's screen whose order a refresh has removed from the phone. */
export function OrderMissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('orders.order')} />}>
      <EmptyState
        icon="document-outline"
        tone="neutral"
        title={t('orders.missingTitle')}
        message={t('orders.missingMessage')}
      />
    </Screen>
  );
}
