import type { Expense, Leg, Order, Stop } from '../schemas/order';

export function updateLeg(order: Order, legId: string, changes: Partial<Leg>): Order {
  return {
    ...order,
    legs: order.legs.map(leg => (leg.id === legId ? { ...leg, ...changes } : leg)),
  };
}

export function updateStop(
  order: Order,
  stopId: string | null,
  getChanges: (stop: Stop) => Partial<Stop>,
): Order {
  const legs = order.legs.map(leg => ({
    ...leg,
    stops: leg.stops.map(stop => (stop.id === stopId ? { ...stop, ...getChanges(stop) } : stop)),
  }));
  return { ...order, legs };
}

export function updateExpense(
  order: Order,
  expenseId: string,
  getChanges: (expense: Expense) => Partial<Expense>,
): Order {
  const expenses = order.expenses.map(expense =>
    expense.id === expenseId ? { ...expense, ...getChanges(expense) } : expense,
  );
  return { ...order, expenses };
}

/** Records that the server has executed one action on `order`. */
export function incrementOrderVersion(order: Order, serverTime: string): Order {
  return { ...order, version: order.version + 1, updatedAt: serverTime };
}
