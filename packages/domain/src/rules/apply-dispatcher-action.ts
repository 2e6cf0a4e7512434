import type {
  CreateOrderInput,
  DispatcherAction,
  OrderContent,
} from '../schemas/dispatcher-action';
import type { Leg, Order } from '../schemas/order';
import type { User } from '../schemas/user';
import { updateExpense } from './order-updates';

interface DispatcherActionContext {
  dispatcher: User;
  /** The account that the action's `driverId` names, if there is one. */
  driver: User | undefined;
  serverTime: string;
}

function toDriverFields(driver: User | undefined): Pick<Order, 'driverId' | 'driver'> {
  if (!driver) return { driverId: null, driver: null };
  const { id, fullName, vehiclePlate } = driver;
  return { driverId: id, driver: { id, fullName, vehiclePlate } };
}

function toPendingLegs(orderId: string, legs: OrderContent['legs']): Leg[] {
  return legs.map((leg, legIndex) => ({
    id: leg.id,
    orderId,
    seq: legIndex + 1,
    status: 'pending',
    startedAt: null,
    completedAt: null,
    stops: leg.stops.map((stop, stopIndex) => ({
      ...stop,
      legId: leg.id,
      seq: stopIndex + 1,
      status: 'pending',
      completedAt: null,
      checkIn: null,
      photos: [],
      signature: null,
    })),
  }));
}

function toContentFields(
  orderId: string,
  { customerName, cargoNote, plannedDate, legs }: OrderContent,
): Pick<Order, 'customerName' | 'cargoNote' | 'plannedDate' | 'legs'> {
  return { customerName, cargoNote, plannedDate, legs: toPendingLegs(orderId, legs) };
}

/** Returns a new draft. `input` must have passed `findOrderContentViolation`. */
export function createDraftOrder(
  input: CreateOrderInput,
  code: string,
  { dispatcher, driver, serverTime }: DispatcherActionContext,
): Order {
  return {
    id: input.id,
    code,
    ...toContentFields(input.id, input),
    ...toDriverFields(driver),
    status: 'draft',
    rejectReason: null,
    createdBy: dispatcher.id,
    createdAt: serverTime,
    updatedAt: serverTime,
    version: 1,
    expenses: [],
  };
}

/** Returns the order after `action`, which must have passed `findDispatcherRuleViolation`. */
export function applyDispatcherAction(
  order: Order,
  action: DispatcherAction,
  { dispatcher, driver, serverTime }: DispatcherActionContext,
): Order {
  switch (action.kind) {
    case 'updateOrder':
      return { ...order, ...toContentFields(order.id, action), ...toDriverFields(driver) };
    case 'assignOrder':
      return { ...order, status: 'assigned', ...toDriverFields(driver) };
    case 'cancelOrder':
      // A driver sees his cancelled orders, and must not see one that was never assigned.
      return order.status === 'draft'
        ? { ...order, status: 'cancelled', driverId: null, driver: null }
        : { ...order, status: 'cancelled' };
    case 'approveExpense':
    case 'rejectExpense':
      return updateExpense(order, action.expenseId, expense => ({
        status: action.kind === 'approveExpense' ? 'approved' : 'rejected',
        reviewNote: action.kind === 'approveExpense' ? null : action.reason,
        reviewerName: dispatcher.fullName,
        reviewedAt: serverTime,
        version: expense.version + 1,
      }));
  }
}
