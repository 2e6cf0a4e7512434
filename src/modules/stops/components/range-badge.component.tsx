import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';

export function RangeBadge({ inRange }: { inRange: boolean }): ReactElement {
  const { t } = useTranslation();
  return inRange ? (
    <Badge label={t('stops.checkIn.inRange')} tone="success" icon="checkmark-circle" />
  ) : (
    <Badge label={t('stops.checkIn.outOfRange')} tone="warning" icon="warning" />
  );
}
