import {
  findExpense,
  findStop,
  measureCheckIn,
  type DriverAction,
  type Order,
} from '@kilopost/domain';
import type { TFunction } from 'i18next';
import type { IconName } from '../../../../shared/components/icon.component';
import { createFormatters, formatCoordinates } from '../../../../shared/formatters';
import type { ExpenseValues } from '../../../../store/refused-expenses';

type OptionalLine = string | null | undefined;

interface ActionDescription {
  icon: IconName;
  title: string;
  /** Everything that the driver entered, because a failed item is the only copy of it. */
  lines: string[];
}

const ICON_BY_ACTION_KIND: Record<DriverAction['kind'], IconName> = {
  acceptOrder: 'checkmark-circle-outline',
  rejectOrder: 'close-circle-outline',
  startLeg: 'navigate-outline',
  createCheckIn: 'location-outline',
  addPhoto: 'camera-outline',
  deletePhoto: 'image-outline',
  saveSignature: 'create-outline',
  completeStop: 'flag-outline',
  createExpense: 'receipt-outline',
  updateExpense: 'receipt-outline',
  deleteExpense: 'receipt-outline',
};

function listExpenseLines(t: TFunction, expense: ExpenseValues | undefined): OptionalLine[] {
  if (!expense) return [];
  const { formatMoney, formatTimePhrase } = createFormatters(t);
  return [
    `${t(`common.expenseType.${expense.type}`)} · ${formatMoney(expense.amount)}`,
    t('outbox.spentAt', { time: formatTimePhrase(expense.spentAt) }),
    expense.note,
  ];
}

function listLines(t: TFunction, action: DriverAction, order: Order | undefined): OptionalLine[] {
  const { formatDistance, formatNumber } = createFormatters(t);
  const stop = order && 'stopId' in action ? findStop(order, action.stopId) : undefined;
  const expense = order && 'expenseId' in action ? findExpense(order, action.expenseId) : undefined;

  switch (action.kind) {
    case 'acceptOrder':
      return [order?.customerName];
    case 'rejectOrder':
      return [order?.customerName, action.reason];
    case 'startLeg': {
      const leg = order?.legs.find(({ id }) => id === action.legId);
      return [leg && t('common.legTitle', { legNumber: leg.seq })];
    }
    case 'createCheckIn': {
      if (!stop) return [formatCoordinates(action), action.note];
      const distance = formatDistance(measureCheckIn(stop, action).distanceM);
      return [stop.name, t('outbox.distanceFromStop', { distance }), action.note];
    }
    case 'addPhoto':
      return [stop?.name, action.caption, ...listExpenseLines(t, expense)];
    case 'saveSignature': {
      const { recipientName, quantity } = action;
      return [
        stop?.name,
        t('outbox.signedBy', { recipientName }),
        quantity === null ? null : t('media.quantity', { quantity: formatNumber(quantity) }),
      ];
    }
    case 'deletePhoto':
    case 'completeStop':
      return [stop?.name];
    case 'createExpense':
    case 'updateExpense':
      return listExpenseLines(t, action);
    case 'deleteExpense':
      return listExpenseLines(t, expense);
  }
}

/** `order` is undefined after a sign-in until the orders have loaded. */
export function describeAction(
  t: TFunction,
  action: DriverAction,
  order: Order | undefined,
): ActionDescription {
  return {
    icon: ICON_BY_ACTION_KIND[action.kind],
    title:
      action.kind === 'addPhoto'
        ? t('outbox.item.addPhoto', { category: t(`common.photoCategory.${action.category}`) })
        : t(`outbox.item.${action.kind}`),
    lines: listLines(t, action, order).filter(line => typeof line === 'string'),
  };
}
