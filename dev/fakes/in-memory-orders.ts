import {
  applyDriverAction,
  createNotFoundViolation,
  findRuleViolation,
  incrementOrderVersion,
  isOrderInTab,
  listPhotos,
  listStops,
  updateExpense,
  type ActionResponse,
  type DriverAction,
  type Order,
  type OrderPage,
} from '@kilopost/domain';
import { ApiError } from '../../src/core/api-error';
import { getTargetId } from './in-memory-routes';

const FINISHED_ORDER_PAGE_SIZE = 30;

export interface OrderControls {
  /** Replacing an order gives it a higher version, so that a phone accepts the change. */
  putOrder: (order: Order) => void;
  getOrder: (orderId: string) => Order;
  cancelOrder: (orderId: string) => void;
  reviewExpense: (expenseId: string, status: 'approved' | 'rejected', reviewNote?: string) => void;
}

interface InMemoryOrders {
  controls: OrderControls;
  getOrderOfDriver: (driverId: string, recordId: string | null) => Order;
  getOrderPage: (driverId: string, cursor: string | null) => OrderPage;
  executeAction: (driverId: string, action: DriverAction) => ActionResponse;
}

function containsRecord(order: Order, recordId: string | null): boolean {
  return [order, ...order.legs, ...listStops(order), ...listPhotos(order), ...order.expenses].some(
    record => record.id === recordId,
  );
}

export function createInMemoryOrders(): InMemoryOrders {
  const orders = new Map<string, Order>();
  const executedActions = new Map<string, { orderId: string; serverTime: string }>();

  function getOrder(recordId: string | null): Order {
    const order = [...orders.values()].find(candidate => containsRecord(candidate, recordId));
    if (!order) throw new ApiError(createNotFoundViolation('record', recordId));
    return order;
  }

  function getOrderOfDriver(driverId: string, recordId: string | null): Order {
    const order = getOrder(recordId);
    if (order.driverId !== driverId)
      throw new ApiError(createNotFoundViolation('record', recordId));
    return order;
  }

  function putOrder(order: Order): void {
    const version = orders.get(order.id)?.version;
    const currentTime = new Date().toISOString();
    orders.set(
      order.id,
      version ? incrementOrderVersion({ ...order, version }, currentTime) : order,
    );
  }

  function executeAction(driverId: string, action: DriverAction): ActionResponse {
    const { actionId } = action;
    const executedAction = executedActions.get(actionId);
    const order = getOrderOfDriver(driverId, executedAction?.orderId ?? getTargetId(action));
    if (executedAction) return { actionId, serverTime: executedAction.serverTime, order };

    const serverTime = new Date().toISOString();
    const violation = findRuleViolation(order, action, new Date(serverTime));
    if (violation) throw new ApiError(violation);
    putOrder(applyDriverAction(order, action, serverTime));
    executedActions.set(actionId, { orderId: order.id, serverTime });
    return { actionId, serverTime, order: getOrder(order.id) };
  }

  /** The cursor is an offset into the finished orders. */
  function getOrderPage(driverId: string, cursor: string | null): OrderPage {
    const ownOrders = [...orders.values()].filter(order => order.driverId === driverId);
    const openOrders = cursor ? [] : ownOrders.filter(order => !isOrderInTab(order, 'done'));
    const finishedOrders = ownOrders.filter(order => isOrderInTab(order, 'done'));
    const startIndex = Number(cursor);
    const endIndex = startIndex + FINISHED_ORDER_PAGE_SIZE;
    return {
      orders: [...openOrders, ...finishedOrders.slice(startIndex, endIndex)],
      nextCursor: endIndex < finishedOrders.length ? String(endIndex) : null,
    };
  }

  return {
    getOrderOfDriver,
    getOrderPage,
    executeAction,
    controls: {
      putOrder,
      getOrder,
      cancelOrder: orderId => putOrder({ ...getOrder(orderId), status: 'cancelled' }),
      reviewExpense: (expenseId, status, reviewNote) =>
        putOrder(
          updateExpense(getOrder(expenseId), expenseId, expense => ({
            status,
            reviewNote: reviewNote ?? null,
            reviewerName: 'Lê Thị Hoa',
            reviewedAt: new Date().toISOString(),
            version: expense.version + 1,
          })),
        ),
    },
  };
}
