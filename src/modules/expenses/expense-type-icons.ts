import type { ExpenseType } from '@kilopost/domain';
import type { IconName } from '../../shared/components/icon.component';

/** Each of these filled icons has an `-outline` variant. */
export const EXPENSE_TYPE_ICONS = {
  fuel: 'water',
  toll: 'ticket',
  parking: 'car',
  meal: 'restaurant',
  repair: 'construct',
  loading: 'cube',
  other: 'ellipsis-horizontal',
} as const satisfies Record<ExpenseType, IconName>;
