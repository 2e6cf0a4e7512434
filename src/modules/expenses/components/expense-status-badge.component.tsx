import type { ExpenseStatus } from '@kilopost/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../shared/components/badge.component';

const STATUS_APPEARANCES = {
  pending: { tone: 'neutral', icon: 'time-outline' },
  approved: { tone: 'success', icon: 'lock-closed' },
  rejected: { tone: 'danger', icon: 'close' },
} as const;

export function ExpenseStatusBadge({ status }: { status: ExpenseStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`expenses.status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
