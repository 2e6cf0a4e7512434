import { findCurrentStop, findStartableLeg } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components/notice.component';
import { useFormatters } from '../../../../shared/formatters';
import { CancellationNotice } from '../../components/cancellation-notice.component';
import type { OrderStop } from '../../use-order-stop';

/** Says why `stop`, which is not the current stop, cannot be changed. */
export function ReadOnlyNotice({ order, stop }: OrderStop): ReactElement {
  const { t } = useTranslation();
  const { formatTimePhrase } = useFormatters();

  function describeRequiredStep(): string {
    const currentStop = findCurrentStop(order);
    if (currentStop) return t('stops.readOnly.finishStopFirst', { stopName: currentStop.name });
    const startableLeg = findStartableLeg(order);
    if (startableLeg) return t('stops.readOnly.startLegFirst', { legNumber: startableLeg.seq });
    return t('stops.readOnly.acceptFirst');
  }

  if (order.status === 'cancelled') return <CancellationNotice order={order} />;
  if (order.status === 'rejected')
    return <Notice tone="neutral" title={t('orders.rejectedTitle')} />;
  if (stop.completedAt) {
    const time = formatTimePhrase(stop.completedAt);
    return <Notice tone="success" title={t('stops.readOnly.completed', { time })} />;
  }
  return <Notice tone="neutral" icon="lock-closed" message={describeRequiredStep()} />;
}
