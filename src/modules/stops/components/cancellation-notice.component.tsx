import type { Order } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';

/** Renders nothing unless `order` is cancelled. */
export function CancellationNotice({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  if (order.status !== 'cancelled') return null;
  return <Notice tone="danger" icon="ban" title={t('errors.order_cancelled')} />;
}
