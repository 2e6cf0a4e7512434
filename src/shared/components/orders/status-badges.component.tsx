import type { Leg, OrderStatus, StopType } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../badge.component';
import type { IconName } from '../icon.component';

interface Appearance {
  tone: Tone;
  icon: IconName;
}

const ORDER_STATUS_APPEARANCES: Record<OrderStatus, Appearance> = {
  draft: { tone: 'neutral', icon: 'create-outline' },
  assigned: { tone: 'primary', icon: 'file-tray' },
  accepted: { tone: 'neutral', icon: 'checkmark' },
  rejected: { tone: 'danger', icon: 'close' },
  in_progress: { tone: 'primary', icon: 'navigate' },
  completed: { tone: 'success', icon: 'checkmark-done' },
  cancelled: { tone: 'danger', icon: 'ban' },
};

const LEG_STATUS_TONES: Record<Leg['status'], Tone> = {
  pending: 'neutral',
  in_progress: 'primary',
  completed: 'success',
};

export const STOP_TYPE_APPEARANCES: Record<StopType, Appearance> = {
  pickup: { tone: 'primary', icon: 'arrow-up' },
  delivery: { tone: 'success', icon: 'flag' },
};

export function OrderStatusBadge({ status }: { status: OrderStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.orderStatus.${status}`)} {...ORDER_STATUS_APPEARANCES[status]} />;
}

export function LegStatusBadge({ status }: { status: Leg['status'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`common.legStatus.${status}`)} tone={LEG_STATUS_TONES[status]} />;
}
